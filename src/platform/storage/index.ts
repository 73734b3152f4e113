export { clearDevice, loadDeviceState, onClear, onSaveFailure, type Owner } from './device';
export { createSavedStore } from './saved-store';
export { readSnapshot, recallSnapshot, saveSnapshot, type Snapshot } from './snapshots';
