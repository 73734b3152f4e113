import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { commonIn, currentLanguage, useCommon } from '@/platform/i18n';
import { Column } from '../basics/flow';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { present } from './layers';
import { Overlay } from './overlay';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: Question & { onAnswer(yes: boolean): void }): ReactNode {
  const styles = useStyles();
  const t = useCommon();
  return (
    <Overlay label={title} place="center" onClose={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="soft">{message}</Text>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'filled'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('action.cancel')}
            variant="outlined"
            onPress={() => onAnswer(false)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

export function confirm(question: Question): Promise<boolean> {
  return present((answer) => <Dialog {...question} onAnswer={answer} />);
}

export function confirmDiscard(): Promise<boolean> {
  const t = commonIn(currentLanguage());
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.leave'),
    cancelLabel: t('discard.stay'),
    destructive: true,
  });
}

const useStyles = makeStyles(({ color }) => ({
  dialog: {
    maxWidth: 400,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  content: { gap: space.lg, padding: space.xl },
}));
