export * from './badges';
export * from './passport';
export * from './roundCard';
export * from './rounds';
