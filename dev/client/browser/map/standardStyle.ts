import { mapColors } from '@marram/mobile/lib/mapColors';
import { fonts } from '@marram/mobile/lib/theme';
import type { StyleSpecification } from 'maplibre-gl';
import { devConfig } from '../../config';

function selectSourceLayer(name: string) {
  return { source: 'world', 'source-layer': name };
}

/** With no `glyphs` URL, MapLibre draws labels in the page's own fonts. */
export const standardStyle: StyleSpecification = {
  version: 8,
  sources: {
    world: { type: 'vector', tiles: [`${devConfig.standInUrl}/map/tiles/{z}/{x}/{y}`], maxzoom: 9 },
  },
  layers: [
    { id: 'sea', type: 'background', paint: { 'background-color': mapColors.water } },
    {
      id: 'land',
      type: 'fill',
      ...selectSourceLayer('land'),
      paint: { 'fill-color': mapColors.land, 'fill-antialias': false },
    },
    {
      id: 'lakes',
      type: 'fill',
      ...selectSourceLayer('lakes'),
      paint: { 'fill-color': mapColors.water, 'fill-antialias': false },
    },
    {
      id: 'coasts',
      type: 'line',
      ...selectSourceLayer('land'),
      paint: { 'line-color': mapColors.shore },
    },
    {
      id: 'lakeShores',
      type: 'line',
      ...selectSourceLayer('lakes'),
      paint: { 'line-color': mapColors.shore },
    },
    {
      id: 'borders',
      type: 'line',
      ...selectSourceLayer('borders'),
      paint: { 'line-color': mapColors.road },
    },
    {
      id: 'towns',
      type: 'symbol',
      ...selectSourceLayer('towns'),
      filter: ['>=', ['get', 'population'], ['/', 5_000_000, ['^', 2.5, ['zoom']]]],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fonts.regular],
        'text-size': ['step', ['get', 'population'], 11, 500_000, 12.5],
        'text-padding': 9,
        'text-variable-anchor': ['left', 'top', 'right'],
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: { 'text-color': mapColors.label },
    },
  ],
};
