export * from './booking';
export * from './links';
export * from './statements';
