export { AuditScreen } from './audit/audit-screen';
export { StaffConsoleScreen } from './console-screen';
export { PeopleScreen } from './people/people-screen';
export { StaffUpdatesScreen } from './updates/staff-updates-screen';
