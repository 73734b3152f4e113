export * from './mosque-day';
export * from './schedule';
