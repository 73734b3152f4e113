export * from './calls';
export * from './update';
