export { createCalendar } from './calendar';
