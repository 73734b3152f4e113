import type { Language } from '@marhala/core/account';
import { DONATION_RANGE, duaTextSchema, type Cause } from '@marhala/core/giving';
import { createAmountSchema } from '@marhala/core/money';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { z } from 'zod';
import { LiveContent } from '@/features/account';
import { AmountField } from '@/features/checkout';
import { Banner, ChoiceList, PickerField, Sheet } from '@/ui';
import { CAUSE_STYLES } from './cause-styles';
import { useActiveCauses } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

const SUGGESTED_CENTS = [500, 1000, 2000, 5000];

type DuaText = z.output<typeof duaTextSchema>;
export type DuaFormInput = DuaText & { hasDonation: boolean; causeId: string; amount: string };
export type DuaFormOutput = DuaText &
  ({ hasDonation: false } | { hasDonation: true; causeId: string; amount: number });

/** `causeId` and `amount` are validated only while `hasDonation` is true. */
export function createDuaFormSchema(
  language: Language,
  currency: string,
): z.ZodType<DuaFormOutput, z.ZodTypeDef, DuaFormInput> {
  return z.discriminatedUnion('hasDonation', [
    duaTextSchema.extend({
      hasDonation: z.literal(false),
      causeId: z.string(),
      amount: z.string(),
    }),
    duaTextSchema.extend({
      hasDonation: z.literal(true),
      causeId: z.string().min(1, 'required'),
      amount: createAmountSchema(DONATION_RANGE, language, currency),
    }),
  ]);
}

interface DuaDonationFieldsProps {
  control: Control<DuaFormInput, unknown, DuaFormOutput>;
  selectedCause: Cause | undefined;
  onSelectCause(cause: Cause): void;
}

export function DuaDonationFields({
  control,
  selectedCause,
  onSelectCause,
}: DuaDonationFieldsProps): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const activeCauses = useActiveCauses();
  const { field, fieldState } = useController({ control, name: 'causeId' });
  const [isPickerOpen, setIsPickerOpen] = useState(!selectedCause);

  function selectCause(causeId: string): void {
    const cause = activeCauses.data?.find(({ id }) => id === causeId);
    if (!cause) return;
    field.onChange(causeId);
    onSelectCause(cause);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('dua.cause')}
        text={selectedCause?.title}
        icon={selectedCause && CAUSE_STYLES[selectedCause.type].icon}
        error={fieldState.error && t('dua.chooseCause')}
        onPress={() => setIsPickerOpen(true)}
      />
      {selectedCause && (
        <AmountField
          control={control}
          name="amount"
          label={t('cause.amount')}
          help={t('dua.donationHelp')}
          currency={selectedCause.currency}
          range={DONATION_RANGE}
          suggestedCents={SUGGESTED_CENTS}
        />
      )}
      {isPickerOpen && (
        <Sheet title={t('dua.chooseCause')} onClose={() => setIsPickerOpen(false)}>
          <LiveContent live={activeCauses}>
            {(causes) =>
              causes.length === 0 ? (
                <Banner title={t('give.empty')} message={t('dua.noCauses')} />
              ) : (
                <ChoiceList
                  label={t('dua.cause')}
                  options={causes.map(({ id, title, type }) => ({
                    value: id,
                    label: title,
                    detail: summary(`type.${type}`),
                    icon: CAUSE_STYLES[type].icon,
                  }))}
                  value={selectedCause?.id}
                  onChange={selectCause}
                />
              )
            }
          </LiveContent>
        </Sheet>
      )}
    </>
  );
}
