import { random } from './random';

const BAG_CLUBS = [
  { type: 'driver', marking: '', model: 'Tailwind', loft: 10.5 },
  { type: 'wood', marking: '3', model: 'Tailwind', loft: 15 },
  { type: 'hybrid', marking: '4', model: 'Rescue', loft: 22 },
  { type: 'iron', marking: '6', model: 'Forged CB', loft: 29 },
  { type: 'iron', marking: '8', model: 'Forged CB', loft: 37 },
  { type: 'wedge', marking: 'SW', model: 'Dune', loft: 56 },
  { type: 'putter', marking: '', model: 'Blade No. 2', loft: null },
];

export function generateBag(userId: string) {
  return BAG_CLUBS.map((club, position) => ({
    ...club,
    id: random.string.uuid(),
    userId,
    brand: 'Cleekworks',
    position,
  }));
}
