import type { AuditEntry } from '@marhala/core/audit';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Card, Column, IconWell, Row, Text, type IconName, type Tone } from '@/ui';
import { isKnownCollection, isKnownStatus, useStrings } from './strings';
import { useTargetName } from './use-target-name';

const ACTION_STYLES: Record<AuditEntry['action'], { icon: IconName; tone: Tone }> = {
  created: { icon: 'plus', tone: 'accent' },
  edited: { icon: 'pencil-outline', tone: 'info' },
  published: { icon: 'publish', tone: 'accent' },
  withdrawn: { icon: 'publish-off', tone: 'danger' },
  status: { icon: 'swap-horizontal', tone: 'violet' },
};

export function AuditCard({ entry }: { entry: AuditEntry }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { actorName, collection, targetId, action, from, to, at } = entry;
  const targetName = useTargetName(entry);

  // A newer server may log values that this version has no translation for.
  const collectionLabel = isKnownCollection(collection)
    ? t(`collection.${collection}`)
    : collection;
  const formatStatus = (status: string): string =>
    isKnownStatus(status) ? t(`status.${status}`) : status;

  return (
    <Card>
      <Row accessible align="flex-start">
        <IconWell {...ACTION_STYLES[action]} />
        <Column gap="xxs" grow>
          <Text variant="bodyStrong">
            {targetName ? `${collectionLabel}: ${targetName}` : collectionLabel}
          </Text>
          <Text color="soft">
            {from && to
              ? t('statusChange', { from: formatStatus(from), to: formatStatus(to) })
              : t(`action.${action}`)}
          </Text>
          <Text variant="detail" color="muted">
            {actorName ?? t('deletedAccount')} · {format.moment(at)}
          </Text>
          {!targetName && (
            <Text variant="caption" color="muted" selectable>
              {targetId ?? t('deletedAccount')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
