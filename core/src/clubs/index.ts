export * from './clubs';
export * from './media';
export * from './moderation';
export * from './reviews';
