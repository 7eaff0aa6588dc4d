import type { Listing } from '../model';
import { getSignificantWords } from '../names/words';

const MAX_NAME_LENGTH = 150;

const OTHER_SPORT_PATTERN =
  /\b(mini|min[ia]+ture|crazy|adventure|disc|frisbee|foot|football|fu(ss|ß)ball|fotbolls|soccer|swing?|ground|indoor|screen|virtual|boeren|ban|top)[ -]?golf|golf miniature|putt[ -]putt|mini[ -]?putt|putting|simulator|\bDGC\b|パークゴルフ|グラ(ウ)?ンド・?ゴルフ|マレット|パターゴルフ|ゲートボール|파크 ?골프|스크린|골프존(?! ?카운티)|게이트볼|[槌门門]球/i;
const PRACTICE_PATTERN =
  /\b(driving|(golf|practice) ?range$|^range|practice|pratique|pr[aá]ctica|chipping|pitching|short game|(learning|training|teaching|performance) (cent|facil)|golf (academy|school|dome))|übungs|ゴルフ(センター|ガーデン|レンジ)|ドライビング|練習|练习|연습|아카데미/i;
const COURSE_PART_PATTERN =
  /^(#|h|no\.? ?)?\d+[a-z]{0,2}$|^#\d|\b(hole|hoyo|loch|trou|green|tee|fairway) ?#?\d+$|^\d+(st|nd|rd|th) (hole|tee|green|fairway)$|\b(club ?house|pro ?shop|maintenance|parking)$/i;
const CLOSED_PATTERN = /\b(closed|abandoned|disused|defunct|former|geschlossen)\b|閉鎖|跡地/i;
const PLAYABLE_PATTERN = /\b(golf course|country club|golf club|par.?3|pitch)\b/i;
const AMENITY_SUFFIX_PATTERN =
  /(?<=\b(?:golf course|club|links|par.3))(?: and| &|,| -)? (?:driving range|mini golf|club ?house|(?:practice|learning) (?:center|facility))$/i;

/** "Twin Brooks Golf Course and Driving Range" is a course. */
export function removeAmenitySuffix(name: string): string {
  return name.replace(AMENITY_SUFFIX_PATTERN, '');
}

/** Why an open-data row is not a golf course, or null if it is one. */
export function findExclusionReason({ name, card, lines }: Listing): string | null {
  if (name.length > MAX_NAME_LENGTH) return `a name of over ${MAX_NAME_LENGTH} characters`;
  if (CLOSED_PATTERN.test(name)) return 'closed';
  if (OTHER_SPORT_PATTERN.test(name)) return 'mini golf or another game';
  if (lines) return null;
  if (COURSE_PART_PATTERN.test(name)) return 'a single hole or a building';
  const isPlayable = PLAYABLE_PATTERN.test(name) || (card.pars.length > 0 && !/range/i.test(name));
  if (PRACTICE_PATTERN.test(name) && (!isPlayable || /^(practice|driving)/i.test(name))) {
    return 'a range or practice area';
  }
  const isUnnamed = getSignificantWords(name).length === 0 && !/^the /i.test(name);
  return isUnnamed && card.pars.length === 0 ? 'no name of its own' : null;
}
