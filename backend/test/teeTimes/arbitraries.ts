import fc from 'fast-check';

export const SEED = 20270515;

const TIMES = ['06:30', '07:00', '07:40', '08:00', '09:10', '11:00', '14:20', '18:00'];
const slotId = fc.constantFrom('a', 'b', 'c', 'd', 'e', '"quoted"', '{1,2}', '__proto__');
const price = fc.constantFrom(0, 2000, 3000, 5500, 6800);
const holes = fc.constantFrom(9, 18);
const partySize = fc.integer({ min: 1, max: 4 });
const rate = fc.record({ holes, priceCents: price }, { requiredKeys: [] });

export const currency = fc.constantFrom('USD', 'CAD');
export const status = fc.constantFrom('open', 'open', 'open', 'open', 'closed', 'not_released');
export const slotIds = fc.uniqueArray(slotId);

export const feedSlots = fc.uniqueArray(
  fc.record({
    id: slotId,
    time: fc.constantFrom(...TIMES),
    openSpots: fc.integer({ min: 0, max: 4 }),
    minPlayers: fc.constantFrom(1, 1, 2, 3),
    startHole: fc.constantFrom(null, 1, 10),
    rates: fc.array(rate, { maxLength: 3 }),
  }),
  { selector: (slot) => slot.id },
);

export const filter = fc.record(
  {
    players: partySize,
    maxPriceCents: price,
    currency,
    holes,
    from: fc.constantFrom(...TIMES.slice(0, 4)),
    to: fc.constantFrom(...TIMES.slice(3)),
  },
  { requiredKeys: [] },
);
