export * from './bounds';
export * from './coordinates';
