export { ImamSchedule } from './imam-schedule';
export { useImamName } from './use-schedule';
