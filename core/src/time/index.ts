export * from './calendar-date';
export * from './zone';
