import { faker } from '@faker-js/faker/locale/en';

/** The one generator behind the sample world. Seed it before generating. */
export const random = faker;

export function pickInteger(min: number, max: number): number {
  return random.number.int({ min, max });
}

export function pickFloat(min: number, max: number): number {
  return random.number.float({ min, max });
}

export function pickOne<const Item>(items: readonly Item[]): Item {
  return random.helpers.arrayElement(items);
}

export function pickBoolean(probability: number): boolean {
  return random.datatype.boolean(probability);
}
