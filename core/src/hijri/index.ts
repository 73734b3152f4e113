export * from './hijri-date';
export * from './month-names';
