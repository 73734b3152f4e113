import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../basics/flow';
import { IconWell, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import { Card } from '../surfaces/card';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';

export interface StateAction {
  label: string;
  onPress(): void;
}

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: StateAction;
  secondAction?: StateAction;
}

/** Empty, offline, error, permission and sign-in all look like this, and say what to do next. */
export function StateView({
  icon,
  tone,
  title,
  message,
  action,
  secondAction,
}: StateViewProps): ReactNode {
  return (
    <Card style={styles.panel}>
      <IconWell icon={icon} tone={tone} size={76} round />
      <Column gap="sm" aria-live="polite" style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" center>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Column gap="sm" style={styles.actions}>
          <Button {...action} />
          {secondAction && <Button variant="text" {...secondAction} />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.lg, padding: space.xl },
  words: { alignSelf: 'stretch' },
  actions: { width: '100%', maxWidth: 320 },
});
