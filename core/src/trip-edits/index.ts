export { addCustomItem, addVisit, swapVisit } from './add-item';
export * from './change-trip';
export * from './edit-item';
export { canDeleteItem, canMoveItem, canPinItem, requiresTime } from './permissions';
export * from './postpone-umrah';
export * from './reorder';
export type { EditResult } from './result';
export * from './suggestions';
