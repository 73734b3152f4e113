import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Header, type HeaderProps } from './header';

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** A soft gradient behind the top of the page. */
  wash?: boolean;
  onRefresh?(): void;
  children: ReactNode;
}

export function Screen({
  pinned,
  footer,
  scroll = true,
  scrollRef,
  wash,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { gradient } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps a tab clear of the home bar.
  const safeArea = { paddingTop: insets.top, paddingBottom: header.tab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {wash && <LinearGradient colors={gradient.wash} style={styles.wash} />}
      <View style={[styles.fill, safeArea]}>
        <Header {...header} />
        {pinned}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  page: { flex: 1, backgroundColor: color.page },
  fill: { flex: 1 },
  wash: { position: 'absolute', top: 0, start: 0, end: 0, height: 520 },
  content: {
    gap: space.lg + space.xs,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: color.line,
  },
}));
