import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { Column, Row } from '../basics/flow';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import type { StateAction } from './state-view';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: StateAction;
}

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps): ReactNode {
  const { tint } = useTheme();
  const alarming = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: tint[tone] }]}
    >
      <Icon
        name={icon ?? (alarming ? 'alert-circle-outline' : 'information-outline')}
        color={tone}
      />
      <Column gap="xxs" grow>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? (
          <Text variant="detail" color="soft">
            {message}
          </Text>
        ) : null}
        {action && (
          <Row style={styles.action}>
            <Button compact grow variant="outlined" {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Stands beside an action that is disabled for lack of signal. Online, it draws nothing. */
export function OfflineBanner(): ReactNode {
  const t = useCommon();
  if (useOnline()) return null;
  return <Banner tone="warning" icon="wifi-off" title={t('offline')} message={t('offlineHelp')} />;
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
});
