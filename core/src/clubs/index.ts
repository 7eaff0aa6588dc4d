export * from './clubs';
export * from './courseTotals';
export * from './media';
export * from './moderation';
export * from './reviews';
