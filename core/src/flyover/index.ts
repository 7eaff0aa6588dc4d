export * from './flight';
export * from './framing';
export * from './holeLine';
export * from './schemas';
