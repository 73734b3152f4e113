export * from './labels';
export * from './notices';
export * from './places';
export * from './problems';
export * from './reasons';
export * from './warnings';
