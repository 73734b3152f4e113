export * from './booking';
export * from './calls';
export * from './date-ranges';
export * from './guide';
export * from './search';
