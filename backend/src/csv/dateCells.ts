import moment from 'moment';
import { CellError } from './errors';

const MAX_DATE_LENGTH = 40;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
// Separators are replaced by spaces before parsing. Years have four digits.
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::00)?)? ?(?:([ap])\.?(?:m\.?)?)?$/i;

function toDateWords(text: string): string {
  return text
    .normalize('NFKC')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/[ T]0?0:00(:00)?$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
}

/** Returns YYYY-MM-DD. "15/05/2027" is unambiguous and accepted; "05/06/2027" is refused. */
export function parseDateCell(text: string): string {
  const words = text.length <= MAX_DATE_LENGTH ? toDateWords(text) : '';
  const candidates = DATE_FORMATS.map((format) => moment.utc(words, format, 'en', true)).filter(
    (candidate) => candidate.isValid() && candidate.year() >= 1900,
  );
  const [date] = candidates;
  if (!date) throw new CellError('is not a date such as 2027-05-15 or 15 May 2027');
  const otherDate = candidates.find((candidate) => !candidate.isSame(date));
  if (otherDate) {
    const choices = [date, otherDate].map((candidate) => candidate.format('D MMM YYYY'));
    throw new CellError(`is ambiguous. Write ${choices.join(' or ')}`);
  }
  return date.format('YYYY-MM-DD');
}

/** Returns HH:mm. A time without AM or PM is on the 24-hour clock. */
export function parseTimeCell(text: string): string {
  const [, hourDigits, minuteDigits, meridiem] = TIME_PATTERN.exec(text.normalize('NFKC')) ?? [];
  const clockHour = Number(hourDigits);
  // "0.25" is a spreadsheet's fraction of a day (06:00), not 00:25.
  const isValid = meridiem
    ? clockHour >= 1 && clockHour <= 12
    : clockHour <= 23 && minuteDigits !== undefined && !text.startsWith('0.');
  if (!isValid) throw new CellError('is not a time such as 07:40 or 7:40 AM');

  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (clockHour % 12) + meridiemOffset : clockHour;
  return `${String(hour).padStart(2, '0')}:${minuteDigits ?? '00'}`;
}
