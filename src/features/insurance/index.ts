export { policyActivity } from './activity';
export { InsuranceChecklistRow } from './checklist-row';
export { WAITING_POLICIES } from './queries';
