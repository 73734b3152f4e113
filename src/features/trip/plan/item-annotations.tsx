import type { Warning } from '@marhala/core/planner';
import type { ItineraryItem } from '@marhala/core/trip';
import { getReasonText, getWarningText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useCommon, useLanguage } from '@/platform/i18n';
import { Icon, makeStyles, radius, Row, space, Text } from '@/ui';
import { useStrings } from '../strings';

interface ItemAnnotationsProps {
  item: ItineraryItem;
  warnings: Warning[];
}

/** The planner's reasons, the prayers within the item, the user's note and any clash. */
export function ItemAnnotations({ item, warnings }: ItemAnnotationsProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const styles = useStyles();
  const prayers = item.prayersThere.map((prayer) => common(`prayer.${prayer}`)).join(', ');
  const warningTexts = new Set(warnings.map((warning) => getWarningText(warning, language)));
  return (
    <>
      {item.reasons.map((reason) => (
        <Text key={reason} variant="detail" color="muted">
          {getReasonText(reason, language)}
        </Text>
      ))}
      {prayers && item.kind !== 'prayer' ? (
        <Text variant="detail" color="gold">
          {t('day.prayersThere', { prayers })}
        </Text>
      ) : null}
      {item.note ? (
        <Row gap="sm" align="flex-start" style={[styles.callout, styles.note]}>
          <Icon name="note-text-outline" size={20} color="soft" />
          <Text variant="detail" grow>
            {item.note}
          </Text>
        </Row>
      ) : null}
      {[...warningTexts].map((text) => (
        <Row key={text} gap="sm" align="flex-start" style={[styles.callout, styles.warning]}>
          <Icon name="alert-outline" size={20} color="warning" />
          <Text variant="detail" color="warning" grow>
            {text}
          </Text>
        </Row>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  callout: { marginTop: space.xs, padding: space.sm, borderRadius: radius.md },
  note: { backgroundColor: tint.muted },
  warning: { backgroundColor: tint.warning },
}));
