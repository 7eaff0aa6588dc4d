export const flyover = {
  holes: 'Holes',
  hole: 'Hole {{holeNumber, number}}',
  siteView: 'Satellite view of {{name}}',
  tee: 'Tee',
  flag: 'Flag',
  site: 'Course location',
  play: 'Play flyover',
  pause: 'Pause flyover',
  replay: 'Replay flyover',
  nextHole: 'Next hole',
  courseNotMapped: 'This course’s holes aren’t mapped yet.',
  holeNotMapped: 'This hole isn’t mapped yet.',
} as const;
