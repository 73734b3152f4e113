export * from './calls';
export * from './policy';
