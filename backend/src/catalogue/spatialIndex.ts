import { type Coordinates, getBoundsAround, getDistanceKm } from '@marram/core';
import KDBush from 'kdbush';

export class SpatialIndex<Item extends Coordinates> {
  private readonly tree: KDBush;

  constructor(private readonly items: readonly Item[]) {
    this.tree = new KDBush(items.length);
    for (const { lng, lat } of items) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** The items within radiusKm of `center`, nearest first. */
  findWithin(center: Coordinates, radiusKm: number): Item[] {
    const { west, south, east, north } = getBoundsAround(center, radiusKm);
    const findIndexes = (from: number, to: number) => this.tree.range(from, south, to, north);
    const indexes =
      west <= east
        ? findIndexes(west, east)
        : [...findIndexes(west, 180), ...findIndexes(-180, east)];
    return indexes
      .map((index) => {
        const item = this.items[index] as Item;
        return { index, item, distanceKm: getDistanceKm(center, item) };
      })
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((a, b) => a.distanceKm - b.distanceKm || a.index - b.index)
      .map(({ item }) => item);
  }
}
