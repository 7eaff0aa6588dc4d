import { getSignificantWords, isLayoutWord, UNSPACED_CLUB_PATTERN } from './words';

export interface NameSplit {
  club: string;
  course: string;
  /** False if the text can as well be one club's name, as "The Preserve at Verdae" is. */
  isCertain: boolean;
}

const CLUB_NOUN = String.raw`(?:Club|Resort|Golf (?:Courses?|Links|Cent(?:er|re)|Complex|Park|Trail)|State Park|CC|GC|Golf(?:klubb?|club))`;
// What can follow the noun within a club's name: "Resort & Country Club", "Club & Lodge".
const CLUB_SUFFIX = String.raw`(?:(?: (?:&|and|Golf|Country|Beach|Tennis|Conference))* (?:Club|Resort|Spa|Lodge|Casino|Inn|Hotel|Marina|Center|Golf(?: Course| Links)?))*`;
const CLUB_ENDING_PATTERN = new RegExp(`\\b${CLUB_NOUN}${CLUB_SUFFIX}$`, 'i');
const CLUB_START_PATTERN = new RegExp(`^.+? ${CLUB_NOUN}${CLUB_SUFFIX}(?= |$)`, 'i');
const UNSPACED_COURSE_PATTERN = new RegExp(
  `^(.+(?:${UNSPACED_CLUB_PATTERN.source}))[ ・]?(.+(?:コース|코스))$`,
  'iu',
);

/** "Stadium Course" and "Heron Nine", but not "Deer Valley Golf Course". */
export function hasCourseSuffix(text: string): boolean {
  return /(?<!\bgolf) (course|nines?)$/i.test(text);
}

/** "Old Course", "North", "Par 3". */
export function isLayoutName(text: string): boolean {
  const words = getSignificantWords(text);
  // Plurals are names: "The Greens", "Olds Golf Course".
  const hasPlural = /(?<!hole|nine|course|link)s\b/i.test(text);
  return words.length > 0 && words.every(isLayoutWord) && !hasPlural && !/club|\bgc\b/i.test(text);
}

/** "Merion Golf Club (East)", "Angel Park Golf Club - Palm". */
function splitAtPunctuation(text: string): NameSplit | null {
  const [, left, right] =
    /^(.+?) ?\(([^()]+)\)$/.exec(text) ?? /^(.+?)(?: [-–—/]|:|,) (.+)$/.exec(text) ?? [];
  if (!left || !right) return null;
  const isReversed = hasCourseSuffix(left) || (/club/i.test(right) && !/club|golf/i.test(left));
  const [club, course] = isReversed ? [right, left] : [left, right];
  return { club, course, isCertain: hasCourseSuffix(course) };
}

/** "Black at Bethpage State Park Golf Course". */
function splitAtPreposition(text: string): NameSplit | null {
  const [, course, club] = /^(.+?) at (.+)$/i.exec(text) ?? [];
  if (!course || !club || /\bclub$|^(the )?(golf|(golf )?courses?)$/i.test(course)) return null;
  // In "The Quarry at La Quinta Short Course" the course comes last.
  const endsInCourse =
    hasCourseSuffix(club) || (!CLUB_ENDING_PATTERN.test(club) && splitBeforeLayoutWords(club));
  if (endsInCourse && !isLayoutName(course)) return null;
  // "The Cliffs at Glassy Golf Course" and "Harbour Town Golf Links at Sea Pines Resort" can stand alone.
  const canStandAlone = /^the |\b(golf|links)\b/i.test(course) && !hasCourseSuffix(course);
  const namesClub = CLUB_ENDING_PATTERN.test(club) && !canStandAlone;
  return { club, course, isCertain: namesClub || isLayoutName(course) };
}

/** "Pinehurst Resort & Country Club No. 2". */
function splitAfterClubNoun(text: string): NameSplit | null {
  const club = CLUB_START_PATTERN.exec(text)?.[0] ?? '';
  const course = text.slice(club.length).trim();
  const continuesClubName = /^($|(at|of|on|in|by|and|de|del|du|courses?)\b|&)/i.test(course);
  if (continuesClubName || getSignificantWords(club).length === 0) return null;
  return { club, course, isCertain: hasCourseSuffix(course) || isLayoutName(course) };
}

function splitUnspaced(text: string): NameSplit | null {
  const [, club, course] = UNSPACED_COURSE_PATTERN.exec(text) ?? [];
  return club && course ? { club, course, isCertain: true } : null;
}

/** "Torrey Pines North Course". */
function splitBeforeLayoutWords(text: string): NameSplit | null {
  const tokens = text.split(' ');
  for (let index = 1; index < tokens.length; index += 1) {
    const [club, course] = [tokens.slice(0, index).join(' '), tokens.slice(index).join(' ')];
    if (/^(golf|club|country|links)\b/i.test(course) || !isLayoutName(course)) continue;
    return getSignificantWords(club).length > 0 ? { club, course, isCertain: false } : null;
  }
  return null;
}

/** Reads a club's and a course's name out of one text, from its wording alone. */
export function splitName(text: string): NameSplit | null {
  if (isLayoutName(text)) return null;
  return (
    splitAtPunctuation(text) ??
    splitAtPreposition(text) ??
    splitAfterClubNoun(text) ??
    splitUnspaced(text) ??
    splitBeforeLayoutWords(text)
  );
}

/** The items of "Belleisle & Seafield Golf Courses". Empty for any other form of name. */
export function splitCourseList(text: string): string[] {
  const list = /^(.+ (?:&|and) .+?) (?:Golf )?Courses$/i.exec(text)?.[1];
  return list && !/golf|club| at | - /i.test(list) ? list.split(/,? (?:&|and) |, /) : [];
}
