export * from './feedSchemas';
export * from './localTime';
export * from './matching';
export * from './schemas';
