import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Icon } from '../basics/icon';
import { IconButton } from '../controls/button';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, size, space, typeScale } from '../theme/tokens';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const t = useCommon();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={color.muted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
        {...input}
      />
      <View style={styles.glass}>
        <Icon name="magnify" color="muted" />
      </View>
      {input.value ? (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('action.clear')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  frame: { justifyContent: 'center' },
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    minHeight: size.control,
    paddingHorizontal: space.xxxl,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: color.outline,
    color: color.text,
    backgroundColor: color.card,
    outlineColor: color.accent,
  },
  glass: { position: 'absolute', start: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', end: space.xs },
}));
