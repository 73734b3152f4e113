import type { HaramainUpdate } from '@marhala/core/updates';
import { memo, type ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Badge, Card, Column, Icon, IconWell, makeStyles, Row, Text } from '@/ui';
import { CROWD_TONES, KIND_ICONS, SEVERITY_STYLES } from './appearance';
import { useStrings } from './strings';

const SUMMARY_LINE_COUNT = 3;

interface UpdateCardProps {
  update: HaramainUpdate;
  now: number;
  /** Makes the card pressable, and truncates its body. */
  onSelect?(update: HaramainUpdate): void;
}

export const UpdateCard = memo(function UpdateCard({
  update,
  now,
  onSelect,
}: UpdateCardProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const styles = useStyles();
  const { mosque, kind, crowdLevel, severity, title, body, publishedAt, correctedAt } = update;
  return (
    <Card
      onPress={onSelect && (() => onSelect(update))}
      style={severity === 'alert' && styles.alert}
    >
      <Row>
        <IconWell icon={KIND_ICONS[kind]} tone={SEVERITY_STYLES[severity].tone} size={44} />
        <Column gap={0} grow>
          <Text variant="label">{common(`mosque.${mosque}`)}</Text>
          <Text variant="detail" color="muted">
            {t(`kind.${kind}`)} · {format.ago(publishedAt, now)}
          </Text>
        </Column>
        {onSelect && <Icon name="chevron-right" color="muted" />}
      </Row>
      <Column gap="xs">
        <Text variant={onSelect ? 'heading' : 'title'}>{title}</Text>
        {body ? (
          <Text
            variant={onSelect ? 'body' : 'reading'}
            color="soft"
            numberOfLines={onSelect && SUMMARY_LINE_COUNT}
          >
            {body}
          </Text>
        ) : null}
      </Column>
      <Row gap="sm" wrap>
        <Badge {...SEVERITY_STYLES[severity]} label={t(`severity.${severity}`)} />
        {crowdLevel && (
          <Badge
            tone={CROWD_TONES[crowdLevel]}
            icon="account-group"
            label={t(`crowdLevel.${crowdLevel}`)}
          />
        )}
        {correctedAt !== null && (
          <Badge tone="muted" icon="pencil-outline" label={t('corrected')} />
        )}
      </Row>
    </Card>
  );
});

const useStyles = makeStyles(({ color }) => ({ alert: { borderColor: color.danger } }));
