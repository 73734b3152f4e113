export * from './calls';
export * from './draft';
export * from './suggestions';
