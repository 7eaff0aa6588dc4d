import type { Facility } from '@marram/core';
import type { IconName } from './Icon';

export const FACILITY_ICONS: Record<Facility, IconName> = {
  range: 'golf',
  putting_green: 'flag',
  short_game: 'locate',
  pro_shop: 'bag-handle',
  lessons: 'school',
  club_hire: 'pricetag',
  carts: 'car',
  trolleys: 'cart',
  caddies: 'person',
  walking: 'walk',
  dining: 'restaurant',
  bar: 'beer',
  lockers: 'key',
  lodging: 'bed',
};
