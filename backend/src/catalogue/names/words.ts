function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that do not tell one club from another. */
const GENERIC_WORDS = createWordSet(`
  golf club clubs course courses country links resort spa center centre complex cc gc gcc gk no
  the and at of on in de del du des la le les el di da do der het am und et ev
  golfclub golfklubb golfklub golfplatz golfanlage golfpark golfbaan golfbana golfbane golfcourse
  golfe clube campo cancha circolo klub klubb kelab lapangan parcours гольф клуб`);

// Japanese, Korean and Chinese names have no spaces around such words.
export const UNSPACED_CLUB_PATTERN =
  /(?:ゴルフ|カントリー|カンツリー)・?(?:倶楽部|クラブ|コース|リゾート|場)?|(?:골프|컨트리) ?(?:클럽|코스|장)|高[尔爾]夫(?:球)?(?:俱乐部|俱樂部|[场場会會])?|(?<=[\u3040-\ud7af])(?:cc|gc)/giu;

const AMENITY_PATTERN = /(?<=golf) (&|and) \w+(?= (club|resort))/i;

/** Words that name a layout within a club, and never a club by themselves. */
const LAYOUT_WORDS = createWordSet(`
  north south east west upper lower old new front back main
  black red blue white green gold yellow silver
  championship executive regulation short academy par hole pitch putt loch kurzplatz`);

/** Too frequent in club names for one of them to show that two names are related. */
export const COMMON_WORDS = createWordSet(`
  park hill creek valley lake ridge river oak pine spring bay run meadow ranch island eagle
  point city wood beach village trail view rock canyon glen county state forest municipal national
  public royal st mt ft san santa los las`);

const SYNONYMS = new Map(
  Object.entries({
    saint: 'st',
    mount: 'mt',
    mountain: 'mt',
    fort: 'ft',
    muni: 'municipal',
    pointe: 'point',
    one: '1',
    i: '1',
    two: '2',
    ii: '2',
    three: '3',
    iii: '3',
    four: '4',
    iv: '4',
    nine: '9',
    eighteen: '18',
  }),
);

/** Lower case, without Latin accents and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`ʻ]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  const foldedText = foldText(text)
    .replace(/\b([a-z])\. ?([a-z])\b/g, '$1$2')
    .replace(UNSPACED_CLUB_PATTERN, ' golf ');
  return foldedText.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** The words that identify a name, each in one canonical spelling and without a plural "s". */
export function getSignificantWords(text: string): string[] {
  return splitWords(text.replace(AMENITY_PATTERN, ''))
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => SYNONYMS.get(word) ?? word.replace(/^mac/, 'mc').replace(/(?<=...)s$/, ''));
}

/** Equal for names that differ only in punctuation, spacing, "the" and "and". */
export function getWording(text: string): string {
  return splitWords(text)
    .filter((word) => word !== 'the' && word !== 'and')
    .join('');
}

export function isLayoutWord(word: string): boolean {
  return LAYOUT_WORDS.has(word) || /^\d{1,2}$/.test(word);
}
