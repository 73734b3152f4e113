import type { ReactNode } from 'react';
import { usePreferences } from '@/features/preferences';
import { useLanguage } from '@/platform/i18n';
import { ArabicText, Badge, Card, Column, readingScale, Row, Text } from '@/ui';
import { getDua, type Dua, type DuaId } from './content';
import { formatSource } from './dua-format';
import { useStrings } from './strings';
import { formatTransliteration } from './transliteration';

/** The Arabic, transliteration, translation and source of `dua`, at the user's reading size. */
export function DuaPassage({ dua }: { dua: Dua }): ReactNode {
  const language = useLanguage();
  const readingSize = usePreferences((state) => state.readingSize);
  const textStyle = readingScale[readingSize].text;
  return (
    <Column>
      <ArabicText size={readingSize}>{dua.arabic}</ArabicText>
      <Text color="accent" style={textStyle}>
        {formatTransliteration(dua.transliteration, language)}
      </Text>
      <Text style={textStyle}>{dua.translation[language]}</Text>
      <Text variant="caption" color="muted">
        {formatSource(dua, language)}
      </Text>
    </Column>
  );
}

/** A titled dua for embedding in another feature's screen. */
export function DuaCard({ duaId }: { duaId: DuaId }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const dua = getDua(duaId);
  return (
    <Card>
      <Row gap="sm">
        <Text variant="eyebrow" color="gold" grow>
          {dua.title[language]}
        </Text>
        {dua.repeatCount > 1 && <Badge label={t('repeat', { count: dua.repeatCount })} />}
      </Row>
      <DuaPassage dua={dua} />
    </Card>
  );
}
