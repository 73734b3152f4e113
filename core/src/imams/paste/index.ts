export type { PasteIssue } from './cells';
export { MAX_PASTE_LENGTH, parsePastedWeek, type PasteResult } from './parse-week';
