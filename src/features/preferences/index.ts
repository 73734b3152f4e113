export { usePreferences } from './preferences-store';
export { ReadingSizeButton, ReadingSizeControl } from './reading-size';
