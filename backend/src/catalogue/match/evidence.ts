import { isSameName } from '../names/compare';
import type { NamedListing } from './model';

export function sharesContact(a: NamedListing, b: NamedListing): boolean {
  return (
    (a.phoneKey !== undefined && a.phoneKey === b.phoneKey) ||
    (a.websiteHost !== undefined && a.websiteHost === b.websiteHost)
  );
}

/** Whether both have a website, and neither it nor the phone number is shared. */
export function hasOtherContact(a: NamedListing, b: NamedListing): boolean {
  return a.websiteHost !== undefined && b.websiteHost !== undefined && !sharesContact(a, b);
}

export function hasSameCourseName(a: NamedListing, b: NamedListing): boolean {
  return a.course !== null && b.course !== null && isSameName(a.course, b.course);
}
