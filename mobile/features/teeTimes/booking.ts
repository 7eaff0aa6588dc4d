import type { BookingContact } from '@marram/core';
import type { IconName } from '../../components';
import { getPhoneUrl, getWebSearchUrl } from '../../lib/externalLinks';

export interface BookingAction {
  kind: 'link' | 'phone' | 'website' | 'search';
  icon: IconName;
  url: string;
}

/** The best way on record to reach a club. Without one, a web search for `searchText`. */
export function getBookingAction(
  { bookingUrl, phone, website }: BookingContact,
  searchText: string,
): BookingAction {
  if (bookingUrl) return { kind: 'link', icon: 'open-outline', url: bookingUrl };
  if (phone) return { kind: 'phone', icon: 'call', url: getPhoneUrl(phone) };
  if (website) return { kind: 'website', icon: 'globe-outline', url: website };
  return { kind: 'search', icon: 'search', url: getWebSearchUrl(searchText) };
}
