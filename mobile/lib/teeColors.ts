const TEE_COLORS = [
  { color: '#111111', names: 'black noir schwarz negras nero svart zwart' },
  { color: '#2f6bd8', names: 'blue navy bleu blau azul azules blu blå blauw' },
  { color: '#f4f4f0', names: 'white blanc weiß weiss blancas bianco vit hvit wit' },
  { color: '#f2d53c', names: 'yellow jaune gelb amarillas giallo gul geel' },
  { color: '#d0453a', names: 'red rouge rot rojas rosso röd rød rood' },
  { color: '#c9972c', names: 'gold' },
  { color: '#b4b8bd', names: 'silver platinum grey gray' },
  { color: '#3d9a55', names: 'green jade' },
  { color: '#e8842c', names: 'orange oranje' },
  { color: '#a9673a', names: 'bronze copper brown' },
  { color: '#8a55c4', names: 'purple' },
  { color: '#82263c', names: 'burgundy maroon' },
  { color: '#2a9d9a', names: 'teal turquoise' },
  { color: '#ea8fb5', names: 'pink' },
];

/** The marker colours that a tee's name mentions: two for "Gold/Blue", none for "57". */
export function getTeeColors(teeName: string): string[] {
  return teeName
    .toLowerCase()
    .split(/[\s/()+&-]+/)
    .flatMap((word) => TEE_COLORS.find(({ names }) => names.split(' ').includes(word))?.color ?? [])
    .slice(0, 2);
}
