export { visaActivity } from './activity';
export { VisaChecklistRow } from './checklist-row';
export { WAITING_VISAS } from './queries';
export { VisaWaitingCard } from './waiting-card';
