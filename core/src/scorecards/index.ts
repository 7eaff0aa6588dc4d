export * from './holeValues';
export * from './layout';
export * from './nines';
export * from './schemas';
export * from './teeSetInput';
