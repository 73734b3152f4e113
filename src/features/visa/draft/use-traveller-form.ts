import { zodResolver } from '@hookform/resolvers/zod';
import {
  createTravellerSchema,
  getAttachmentPath,
  MAX_DRAFT_TEXT_LENGTH,
  type PassportDetails,
  type TravellerDetails,
  type VisaDraft,
} from '@marhala/core/visa';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Autosave } from './use-autosave';

/** The draft's form. Each edit is autosaved; a field not edited here follows the stored value. */
export function useTravellerForm(
  draft: VisaDraft,
  passport: PassportDetails | null,
  { enqueueWrite }: Autosave,
): UseFormReturn<TravellerDetails> {
  const form = useForm<TravellerDetails>({
    resolver: zodResolver(createTravellerSchema(draft.arrival)),
    mode: 'onTouched',
    values: {
      fullName: draft.fullName,
      passportNo: passport?.passportNo ?? '',
      nationality: passport?.nationality ?? '',
      passportExpiry: passport?.passportExpiry ?? '',
    },
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepTouched: true,
      keepIsSubmitted: true,
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    return subscribe({
      formState: { values: true, dirtyFields: true },
      callback({ values: { fullName, ...details }, type }) {
        if (type !== 'change') return;
        enqueueWrite({
          path: `visaApplications/${draft.id}`,
          update: { fullName: fullName.slice(0, MAX_DRAFT_TEXT_LENGTH) },
        });
        enqueueWrite({
          path: getAttachmentPath(draft.id, 'passport'),
          set: { ...details, passportNo: details.passportNo.slice(0, MAX_DRAFT_TEXT_LENGTH) },
        });
      },
    });
  }, [subscribe, enqueueWrite, draft.id]);

  return form;
}
