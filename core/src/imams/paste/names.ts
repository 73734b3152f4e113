import { MAX_NAME_LENGTH } from '../editor/calls';
import type { PasteIssue } from './cells';

const EMPTY_MARKER =
  /^([-–—]+|tb[acd]|n\/?a|nil|null|none|not announced( yet)?|tiada|tidak ada|belum (ada|diumumkan))\.?$/i;
const DITTO_MARKER = /^(ditto|idem|same( as above)?|sama|s\.?d\.?a)\.?$/i;
/** Spreadsheet errors such as `#REF!`, unevaluated formulas, and text that failed to decode. */
const CORRUPT_VALUE = /^[#=]|\uFFFD/;
/** Allows leading punctuation, and excludes times and dates. */
const STARTS_WITH_LETTER = /^[^\p{L}\d]*\p{L}/u;

/** Equal for names that differ only in letter case or apostrophe style. */
export function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[‘’`]/g, "'");
}

/** Whether `text` means that nobody is assigned. */
export function isEmptyMarker(text: string): boolean {
  return EMPTY_MARKER.test(text);
}

/** Returns the reason why `text` cannot be a name, or undefined if it can. */
export function validateName(text: string): PasteIssue['code'] | undefined {
  if (text.length > MAX_NAME_LENGTH) return 'nameTooLong';
  if (!STARTS_WITH_LETTER.test(text) || DITTO_MARKER.test(text) || CORRUPT_VALUE.test(text))
    return 'invalidName';
  return undefined;
}
