import type { DuaId, LocalizedText } from '@/features/duas';

export interface RiteStep {
  title: LocalizedText;
  text: LocalizedText;
  duaIds?: DuaId[];
  /** Words to say that no bundled source has in Arabic script. */
  spokenIntention?: { transliteration: string; translation: LocalizedText };
}

export type NoteKind = 'prohibitions' | 'practical' | 'women' | 'schools';

export interface RiteText {
  name: LocalizedText;
  summary: LocalizedText;
  steps: RiteStep[];
  notes: { kind: NoteKind; items: LocalizedText[] }[];
}
