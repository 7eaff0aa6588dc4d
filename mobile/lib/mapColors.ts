/** The dark base map. */
export const mapColors = {
  land: '#12150f',
  water: '#0a131b',
  shore: '#26333b',
  road: '#272a22',
  border: '#3b3e35',
  label: '#8a877c',
} as const;

/** A course seen from above. */
export const turfColors = {
  woods: '#24391f',
  tree: '#1b2e19',
  rough: '#38552b',
  fairway: '#5b8341',
  tee: '#70a04e',
  green: '#84b45c',
  bunker: '#dccb9c',
  water: '#1f3d4e',
  line: '#ffffff',
  outline: 'rgba(255, 255, 255, 0.5)',
} as const;
