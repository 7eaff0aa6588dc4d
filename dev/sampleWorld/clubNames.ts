import { pickOne } from './random';

function pickWord(words: string): string {
  return pickOne(words.split(/,\s+/));
}

export function generateEnglishName(): string {
  const first = pickWord(`Alder, Amber, Badger, Barley, Bittern, Bracken, Bramble, Cinder, Clover,
    Cooper’s, Curlew, Drover’s, Dunlin, Elder, Fallow, Ferryman’s, Flint, Foxglove, Gannet, Harrier,
    Hawthorn, Juniper, Kestrel, Lantern, Lapwing, Larkspur, Linnet, Marten, Miller’s, Osprey, Otter,
    Pewter, Plover, Redshank, Rowan, Saddler’s, Sorrel, Tamarisk, Teasel, Thistle, Whimbrel, Yarrow`);
  const second = pickWord(`Bluff, Brook, Creek, Crossing, Downs, Dunes, Glen, Grove, Heath, Hills,
    Hollow, Lakes, Landing, Meadows, Oaks, Park, Pines, Ridge, Springs, Valley, Woods`);
  return `${first} ${second} ${pickWord('Golf Club, Golf Club, Golf Course, Country Club, Links')}`;
}

export function generateGermanName(): string {
  const first = pickWord('Amsel, Birken, Dachs, Erlen, Föhren, Kranich, Lärchen, Mühlen, Reiher');
  return `${pickWord('Golfclub, Golfpark')} ${first}${pickWord('aue, grund, höhe, moos, wiese')}`;
}

export function generateFrenchName(): string {
  const site = pickWord('du Bois, du Château, du Moulin, de l’Étang, de la Vallée');
  return `Golf ${site} ${pickWord('aux Hérons, des Aulnes, des Bruyères, des Genêts, des Mésanges')}`;
}

export function generateSpanishName(): string {
  const site = pickWord('Cañada, Dehesa, Loma, Mirador, Vega');
  return `Club de Golf ${site} ${pickWord('del Alcaraván, del Almez, de la Garza, de los Jarales')}`;
}

export function generateJapaneseName(): string {
  const site = pickWord('青鷺, 朝凪, 白樫, 月見, 若竹, 雲雀') + pickWord('ヶ丘, 台, 高原, の森');
  return site + pickWord('カントリー倶楽部, ゴルフ倶楽部');
}
