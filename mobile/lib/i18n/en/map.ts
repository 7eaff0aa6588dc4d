export const map = {
  cluster: '{{formattedCount}} courses, zoom in',
  userPosition: 'Your location',
  unavailable: 'Maps aren’t available in this version of Marram.',
} as const;
