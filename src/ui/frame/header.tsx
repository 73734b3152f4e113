import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../basics/flow';
import { Text } from '../basics/text';
import { COMPACT_FONT_SCALE } from '../theme/large-text';
import { space } from '../theme/tokens';
import { BackButton } from './back-button';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a larger title and no way back. */
  tab?: boolean;
  /** Where Back leads when the screen was opened cold from a link. */
  parent?: Href;
  actions?: ReactNode;
}

export function Header({ title, subtitle, tab, parent, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, tab && styles.tab]}>
      {!tab && <BackButton parent={parent} />}
      <Column gap={0} grow>
        <Text role="heading" variant={tab ? 'headline' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
