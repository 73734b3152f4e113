import { zodResolver } from '@hookform/resolvers/zod';
import { reviewBooking, reviewSchema } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { callServer } from '@/platform/backend';
import { ActionButton, FieldFrame, FormField, Sheet, toast } from '@/ui';
import { StarInput } from '../profile/stars';
import { useStrings } from '../strings';
import { useBookingAction } from '../use-booking-action';

export function ReviewSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose(): void;
}): ReactNode {
  const t = useStrings();
  const action = useBookingAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { stars: 0, comment: '' },
  });

  const submitReview = handleSubmit(async (review) => {
    const succeeded = await action.run(() => callServer(reviewBooking, { bookingId, ...review }));
    if (!succeeded) return;
    onClose();
    toast(t('review.done'));
  });

  return (
    <Sheet
      title={t('review.write')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<ActionButton action={action} label={t('review.send')} onPress={submitReview} />}
    >
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <FieldFrame
            label={t('review.rating')}
            error={fieldState.error && t('review.ratingRequired')}
          >
            <StarInput label={t('review.rating')} value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <FormField
        control={control}
        name="comment"
        label={t('review.comment')}
        help={t('review.commentHelp')}
        limit={reviewSchema.shape.comment.maxLength!}
        multiline
      />
    </Sheet>
  );
}
