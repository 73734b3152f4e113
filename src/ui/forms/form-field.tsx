import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useCommon } from '@/platform/i18n';
import { Field, type FieldProps } from './field';

type Messages = Record<string, string>;

/** Words for a schema's error code: the form's own first, then the shared ones. */
export function useFieldMessage(): (code?: string, messages?: Messages) => string | undefined {
  const t = useCommon();
  return (code, messages) => {
    if (!code) return undefined;
    if (messages?.[code]) return messages[code];
    const [name, max = ''] = code.split(':');
    return t(name === 'required' || name === 'tooLong' ? `field.${name}` : 'field.invalid', {
      max,
    });
  };
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  messages?: Messages;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  messages,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactNode {
  const messageFor = useFieldMessage();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={messageFor(fieldState.error?.message, messages)}
          {...rest}
        />
      )}
    />
  );
}
