import { MOSQUES } from '@marhala/core/mosques';
import {
  CROWD_LEVELS,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  SEVERITIES,
  UPDATE_KINDS,
  type UpdateContent,
} from '@marhala/core/updates';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { KIND_ICONS, useUpdateStrings } from '@/features/updates';
import { useCommon } from '@/platform/i18n';
import { ChipGroup, FieldFrame, FormField, Segments, useFieldMessage, type Option } from '@/ui';
import { useStrings } from './strings';

interface ChoiceFieldProps {
  control: Control<UpdateContent>;
  name: keyof UpdateContent;
  label: string;
  help?: string;
  options: Option<string | null>[];
  Picker?: typeof Segments;
}

function ChoiceField({
  control,
  name,
  label,
  help,
  options,
  Picker = Segments,
}: ChoiceFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const getErrorMessage = useFieldMessage();
  return (
    <FieldFrame label={label} help={help} error={getErrorMessage(fieldState.error?.message)}>
      <Picker label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function UpdateFields({ control }: { control: Control<UpdateContent> }): ReactNode {
  const t = useStrings();
  const updateStrings = useUpdateStrings();
  const common = useCommon();
  const [kind, severity] = useWatch({ control, name: ['kind', 'severity'] });
  return (
    <>
      <ChoiceField
        control={control}
        name="mosque"
        label={updateStrings('mosque')}
        options={MOSQUES.map((value) => ({ value, label: common(`mosque.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('field.kind')}
        Picker={ChipGroup}
        options={UPDATE_KINDS.map((value) => ({
          value,
          icon: KIND_ICONS[value],
          label: updateStrings(`kind.${value}`),
        }))}
      />
      {kind === 'crowd' && (
        <ChoiceField
          control={control}
          name="crowdLevel"
          label={t('field.crowdLevel')}
          Picker={ChipGroup}
          options={CROWD_LEVELS.map((value) => ({
            value,
            label: updateStrings(`crowdLevel.${value}`),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="severity"
        label={t('field.severity')}
        help={t(severity === 'alert' ? 'field.alertHelp' : 'field.feedOnlyHelp')}
        options={SEVERITIES.map((value) => ({ value, label: updateStrings(`severity.${value}`) }))}
      />
      <FormField control={control} name="title" label={t('field.title')} limit={MAX_TITLE_LENGTH} />
      <FormField
        control={control}
        name="body"
        label={t('field.body')}
        limit={MAX_BODY_LENGTH}
        multiline
      />
    </>
  );
}
