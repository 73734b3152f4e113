import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Column, Row } from '../basics/flow';
import { Text } from '../basics/text';
import { IconButton } from '../controls/button';
import { space } from '../theme/tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a larger title and no way back. */
  tab?: boolean;
  /** Where Back leads when the screen was opened cold from a link. */
  parent?: Href;
  actions?: ReactNode;
}

export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function Header({ title, subtitle, tab, parent, actions }: HeaderProps): ReactNode {
  const t = useCommon();
  return (
    <Row gap="xs" style={[styles.header, tab && styles.tab]}>
      {!tab && (
        <IconButton icon="arrow-left" label={t('action.back')} onPress={() => goBack(parent)} />
      )}
      <Column gap={0} grow>
        <Text role="heading" variant={tab ? 'headline' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: space.sm },
  tab: { paddingStart: space.lg, paddingTop: space.md },
});
