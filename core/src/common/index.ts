export * from './errors';
export * from './fields';
export * from './queryParameters';
export * from './units';
