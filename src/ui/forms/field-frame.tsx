import type { ReactNode } from 'react';
import { useAnnouncement } from '@/platform/announcement';
import { Column, Row } from '../basics/flow';
import { Icon } from '../basics/icon';
import { Text } from '../basics/text';

export interface FieldFrameProps {
  label: string;
  help?: string;
  error?: string;
  count?: string;
  children: ReactNode;
}

/** A label that stays above its control and can wrap, with help or an error beneath. */
export function FieldFrame({ label, help, error, count, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="label" color="soft" grow>
          {label}
        </Text>
        {count ? (
          <Text variant="caption" color="muted" tabular>
            {count}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {help && !error ? (
        <Text variant="detail" color="muted">
          {help}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="alert-circle" size={20} color="danger" />
      <Text role="alert" variant="detail" color="danger" grow>
        {message}
      </Text>
    </Row>
  );
}
