export * from './codes';
export * from './days';
export * from './items';
export * from './schema';
export * from './seasons';
export * from './travel-limits';
export * from './types';
export * from './validation';
