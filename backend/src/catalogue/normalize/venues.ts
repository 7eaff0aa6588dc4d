import type { Listing } from '../model';

const MAX_NAME_LENGTH = 150;

// Topgolf and footgolf are written as one word. Hill Top and Winged Foot are golf clubs.
const OTHER_GAME_PATTERNS = [
  /\b(mini|min[ia]+ture|crazy|adventure|dis[ck]|frisbee|swin|indoor|screen|virtual|boeren)[ -]?golf/i,
  /\b(football|fu(ss|ß)ball|fotbolls|soccer)[ -]?golf|\b(top|foot|ban|swing)golf/i,
  /^(top|foot|ground) golf|golf miniature|putt[ -]putt|mini[ -]?putt|putting|simulator|\bDGC\b/i,
  /パークゴルフ|グラウ?ンド・?ゴルフ|マレット|パターゴルフ|ゲートボール|[槌门門]球/,
  /파크 ?골프|스크린|골프존(?! ?카운티)|게이트볼|мини.?гольф/i,
];
const PRACTICE_PATTERNS = [
  /\b(driving|(golf ?|super )range$|^range\b|practice|pr[aá]c?tica|pratique|chipping|pitching)/i,
  /\b(short game|(learning|training|teaching|performance) (cent|facil)|golf (academy|school|dome))/i,
  /übungs|ゴルフ(センター|ガーデン|レンジ)|ドライビング|練習|练习|연습|아카데미|피팅/i,
];
const COURSE_PART_PATTERNS = [
  /^(#|h|t|no\.? ?)?\d+[a-z]{0,2}$|^#\d|\b(hole|hoyo|loch|trou|green|tee|fairway) ?#?\d+$/i,
  /^\d+(st|nd|rd|th) (hole|tee|green|fairway)$/i,
  /\b(club ?house|pro ?shop|maintenance|parking|restrooms?)$/i,
];
const CLOSED_PATTERN = /\b(closed|abandoned|disused|defunct|former|geschlossen)\b|閉鎖|跡地/i;
const PLAYABLE_PATTERN = /\b(course|country club|golf club|golf (&|and)|links|par.?3|pitch)(\b| )/i;
const NAMELESS_PATTERN =
  /^(golfe?|golfplatz|clube?|course|country|private|campo de|de|lapangan|гольф|клуб|ゴルフ場|高[尔爾]夫|球[场場]|골프장|[ &-])*$/i;
const DESCRIPTIVE_SUFFIX_PATTERN =
  /(?<=\b(?:golf course|club|links|par.3|golf(?= &| and)))(?: and| &|,| -)? (?:driving range|(?:mini|foot) golf|club ?house|pro shop|(?:semi.)?private)$/i;

/** "Twin Brooks Golf Course and Driving Range" is a course. */
export function removeDescriptiveSuffix(name: string): string {
  return name.replace(DESCRIPTIVE_SUFFIX_PATTERN, '');
}

/** Why an open-data row is not a golf course, or null if it is one. */
export function findExclusionReason(listing: Listing): string | null {
  const { name, courseName = '', operator = '', card, lines } = listing;
  const matchesAny = (patterns: RegExp[]) => patterns.some((pattern) => pattern.test(name));
  if (Math.max(name.length, courseName.length, operator.length) > MAX_NAME_LENGTH) {
    return `a name of over ${MAX_NAME_LENGTH} characters`;
  }
  if (CLOSED_PATTERN.test(name)) return 'closed';
  if (matchesAny(OTHER_GAME_PATTERNS)) return 'mini golf or another game';
  if (lines) return null;
  if (matchesAny(COURSE_PART_PATTERNS)) return 'a single hole or a building';

  const hasCard = card.pars.length > 0;
  const isPlayable = PLAYABLE_PATTERN.test(name) || (hasCard && !/range/i.test(name));
  if (matchesAny(PRACTICE_PATTERNS) && (!isPlayable || /^(practice|driving)/i.test(name))) {
    return 'a range or practice area';
  }
  return NAMELESS_PATTERN.test(name) && !hasCard ? 'no name of its own' : null;
}
