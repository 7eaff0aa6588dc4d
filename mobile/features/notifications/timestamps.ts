import moment from 'moment';
import { i18n } from '../../lib/i18n';
import { formatTime } from '../teeTimes';

export function formatTimeOfDay(timestamp: string): string {
  return formatTime(moment(timestamp).format('HH:mm'));
}

/** "9:41 am" today, then "Yesterday", "Tue" and "4 May". */
export function formatRecentTime(timestamp: string): string {
  const time = moment(timestamp);
  if (time.isSameOrAfter(moment(), 'day')) return formatTimeOfDay(timestamp);
  return time.calendar(i18n.t('formats.shortDay', { ns: 'social', returnObjects: true }));
}
