export { defineCall } from './call';
export type { Access, Call, CallInput, CallOutput, CallRequest } from './call';
export { documentId, isoDate, optionalText, requiredText } from './fields';
