import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePaperTheme } from '../theme/paper-theme';
import { radius, space } from '../theme/tokens';
import { FieldFrame, type FieldFrameProps } from './field-frame';

export interface FieldProps
  extends
    Omit<FieldFrameProps, 'children' | 'count'>,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'inputMode'
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
      | 'autoFocus'
      | 'multiline'
      | 'maxLength'
      | 'editable'
      | 'onBlur'
      | 'onSubmitEditing'
    > {
  value: string;
  onChangeText(text: string): void;
  /** Shows a running count. Typing is never cut off: the schema refuses what is too long. */
  limit?: number;
  ref?: Ref<NativeInput>;
}

export function Field({ label, help, error, limit, ...input }: FieldProps): ReactNode {
  const count = limit ? `${input.value.length} / ${limit}` : undefined;
  return (
    <FieldFrame label={label} help={help} error={error} count={count}>
      <TextInput
        mode="outlined"
        theme={usePaperTheme()}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={input.multiline && styles.multiline}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  multiline: { minHeight: 120, maxHeight: 260, paddingTop: space.md, paddingBottom: space.md },
});
