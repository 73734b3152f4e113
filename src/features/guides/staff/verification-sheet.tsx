import { setGuideVerified, type GuideContact, type Mutawwif } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { callServer, useLiveDoc } from '@/platform/backend';
import { useFormat } from '@/platform/i18n';
import { ActionButton, Button, Card, confirm, Divider, Fact, Sheet, Text, toast } from '@/ui';
import { ContactCard } from '../booking/contact-card';
import { GuideSummary } from '../list/guide-card';
import { useStrings } from '../strings';
import { useBookingAction } from '../use-booking-action';

export function VerificationSheet({
  guide,
  onClose,
}: {
  guide: Mutawwif;
  onClose(): void;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const action = useBookingAction();
  const contact = useLiveDoc<GuideContact>(`guideContacts/${guide.id}`).data;

  async function saveVerification(verified: boolean): Promise<void> {
    const succeeded = await action.run(() =>
      callServer(setGuideVerified, { mutawwifId: guide.id, verified }),
    );
    if (!succeeded) return;
    onClose();
    toast(t(verified ? 'staff.verifyDone' : 'staff.unverifyDone', { name: guide.name }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.unverifyTitle'),
      message: t('staff.unverifyMessage'),
      confirmLabel: t('staff.unverifyConfirm'),
      destructive: true,
    });
    if (isConfirmed) await saveVerification(false);
  }

  const footer = guide.verified ? (
    <ActionButton
      action={action}
      variant="dangerText"
      label={t('staff.unverify')}
      onPress={confirmRemoval}
    />
  ) : (
    <>
      <ActionButton
        action={action}
        icon="check-decagram"
        label={t('staff.verify')}
        onPress={() => saveVerification(true)}
      />
      {guide.awaitingReview && (
        <Button
          variant="dangerText"
          label={t('staff.reject')}
          disabled={action.busy || action.offline}
          onPress={() => saveVerification(false)}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t(guide.verified ? 'guide.verified' : 'guide.unverified')}
      onClose={onClose}
      footer={footer}
    >
      <Card>
        <GuideSummary guide={guide} />
        <Text color="soft">{guide.bio}</Text>
        <Divider />
        <Fact
          label={t('price.dailyRate')}
          value={format.money(guide.dailyRateCents, guide.currency)}
        />
      </Card>
      {contact && <ContactCard label={t('contact.guide')} phone={contact.phone} />}
    </Sheet>
  );
}
