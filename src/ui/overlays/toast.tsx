import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useCommon } from '@/platform/i18n';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Button, IconButton } from '../controls/button';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

// Long enough for a slow reader, and longer still when there is something to press.
const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 10_000;
// Clears the tab bar and a screen's main button.
const LIFT = 92;

const useToast = create<{ shown?: Toast }>(() => ({}));
export const dismissToast = (): void => useToast.setState({ shown: undefined });

export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toaster(): ReactNode {
  const styles = useStyles();
  const t = useCommon();
  const { bottom } = useSafeAreaInsets();
  const { shown } = useToast();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismissToast, shown.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { message, action, icon } = shown;
  const failed = shown.tone === 'danger';
  const ink = failed ? 'onDanger' : 'page';
  return (
    <View style={[styles.stage, { bottom: bottom + LIFT }]}>
      <View style={[styles.toast, failed && styles.failed]}>
        <Icon name={icon ?? (failed ? 'alert-circle' : 'check-circle')} color={ink} />
        <Text role="status" variant="label" color={ink} grow>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="tonal"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" color={ink} label={t('action.dismiss')} onPress={dismissToast} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  stage: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column - space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.text,
  },
  failed: { backgroundColor: color.danger },
}));
