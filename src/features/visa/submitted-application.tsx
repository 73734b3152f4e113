import { HOUR_MS } from '@marhala/core/time';
import {
  canDeleteVisa,
  copyRejectedVisa,
  isVisaFeeDue,
  type SubmittedVisa,
} from '@marhala/core/visa';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerAction } from '@/features/account';
import { PaymentPanel, useOrderId } from '@/features/checkout';
import { callServer } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { ActionButton, Badge, Banner, Card, Column, EmblemHero, Row, Section, Text } from '@/ui';
import { describeVisa } from './activity';
import { DeleteButton } from './delete-button';
import { useStrings } from './strings';
import { SubmittedTravellerFacts } from './traveller-facts';
import { VisaTimeline } from './visa-timeline';

interface ApplicationProps {
  application: SubmittedVisa;
}

function RejectionNotice({ application }: ApplicationProps): ReactNode {
  const t = useStrings();
  const action = useServerAction();
  const getOrderId = useOrderId();

  async function copyToDraft(): Promise<void> {
    const source = { applicationId: application.id };
    const draftId = getOrderId(source);
    await callServer(copyRejectedVisa, { ...source, draftId });
    router.replace(`/visa/${draftId}`);
  }

  return (
    <Column>
      <Banner
        tone="danger"
        title={t('rejection.title')}
        message={application.reason ?? t('rejection.refunded')}
      />
      <ActionButton
        action={action}
        icon="content-copy"
        label={t('rejection.copy')}
        onPress={() => action.run(copyToDraft)}
      />
      <Text variant="detail" color="muted" center>
        {t('rejection.copyHelp')}
      </Text>
    </Column>
  );
}

export function SubmittedApplication({ application }: ApplicationProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const now = useNow(HOUR_MS);
  const summary = describeVisa(application, useLanguage(), now);
  const isApproved = application.status === 'approved';
  const isFeeDue = isVisaFeeDue(application, now);
  const paymentPanel = (
    <PaymentPanel
      collection="visaApplications"
      order={application}
      amountCents={application.feeCents}
      description={summary.title}
      isPayable={isFeeDue}
    />
  );
  return (
    <>
      <EmblemHero
        gradient={isApproved ? 'hero' : 'blue'}
        icon={isApproved ? 'check-decagram' : 'passport'}
        title={application.fullName}
      >
        <Row gap="sm" wrap>
          <Badge tone="glass" label={summary.status.label} />
          <Badge
            tone="glass"
            icon="calendar"
            label={format.dateRange(application.arrival, application.departure)}
          />
        </Row>
      </EmblemHero>
      {application.status === 'rejected' && <RejectionNotice application={application} />}
      {isFeeDue && paymentPanel}
      <Section title={t('progress')}>
        <Card>
          <VisaTimeline application={application} />
        </Card>
      </Section>
      {!isFeeDue && paymentPanel}
      <Section title={t('step.details')}>
        <Card>
          <SubmittedTravellerFacts application={application} />
        </Card>
      </Section>
      {canDeleteVisa(application) && (
        <DeleteButton applicationId={application.id} label={t('withdraw')} />
      )}
    </>
  );
}
