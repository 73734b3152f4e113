export * from './application';
export * from './calls';
export * from './crop';
export * from './passport';
export * from './photo';
