import { HOUR_MS } from '@marhala/core/time';
import {
  changeVisaStatus,
  getNextVisaStatuses,
  PHOTO_KINDS,
  rejectionReasonSchema,
  type SubmittedVisa,
} from '@marhala/core/visa';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OrderQueue, type QueueAction } from '@/features/checkout';
import { callServer, type QuerySpec } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Chip, Fact, Row, space } from '@/ui';
import { describeVisa } from '../activity';
import { PhotoPreview } from '../photo-preview';
import { WAITING_VISAS } from '../queries';
import { useStrings } from '../strings';
import { SubmittedTravellerFacts } from '../traveller-facts';

const DECIDED_VISAS: QuerySpec = {
  path: 'visaApplications',
  where: [['status', 'in', ['approved', 'rejected']]],
  orderBy: [['createdAt', 'desc']],
};

function ApplicationDetails({ application }: { application: SubmittedVisa }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <SubmittedTravellerFacts application={application} />
      <Fact label={t('field.arrival')} value={format.date(application.arrival)} />
      <Row>
        <Chip
          icon="magnify-plus-outline"
          label={t('staff.enlarge')}
          selected={isEnlarged}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={[styles.photos, isEnlarged && styles.enlarged]}
      >
        {PHOTO_KINDS.map((kind) => (
          <PhotoPreview key={kind} applicationId={application.id} kind={kind} />
        ))}
      </ScrollView>
    </>
  );
}

export function VisaQueueScreen(): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const now = useNow(HOUR_MS);

  function getActions(application: SubmittedVisa): QueueAction[] {
    const applicationId = application.id;
    const createRejectAction = (label: string, refundFee: boolean): QueueAction => ({
      label,
      destructive: true,
      input: { label: t('staff.reason'), schema: rejectionReasonSchema },
      submit: (reason) =>
        callServer(changeVisaStatus, { applicationId, status: 'rejected', reason, refundFee }),
    });
    const actionsByStatus: Partial<Record<SubmittedVisa['status'], QueueAction[]>> = {
      in_review: [
        {
          label: t('staff.startReview'),
          submit: () => callServer(changeVisaStatus, { applicationId, status: 'in_review' }),
        },
      ],
      approved: [
        {
          label: t('staff.approve'),
          confirmMessage: t('staff.approveMessage'),
          submit: () => callServer(changeVisaStatus, { applicationId, status: 'approved' }),
        },
      ],
      rejected: [
        createRejectAction(t('staff.reject'), false),
        createRejectAction(t('staff.rejectAndRefund'), true),
      ],
    };
    return getNextVisaStatuses(application).flatMap((status) => actionsByStatus[status] ?? []);
  }

  return (
    <OrderQueue<SubmittedVisa>
      title={t('staff.queue')}
      tabs={[
        { label: t('staff.waiting'), query: WAITING_VISAS, emptyMessage: t('staff.emptyWaiting') },
        { label: t('staff.decided'), query: DECIDED_VISAS, emptyMessage: t('staff.emptyDecided') },
      ]}
      describeOrder={(application) => ({
        ...describeVisa(application, language, now),
        nextAction: undefined,
      })}
      renderDetails={(application) => <ApplicationDetails application={application} />}
      getActions={getActions}
    />
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'column', width: '100%', gap: space.md },
  enlarged: { width: '250%' },
});
