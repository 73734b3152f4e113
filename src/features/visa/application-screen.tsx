import { getAttachmentPath, type PassportDetails, type VisaDraft } from '@marhala/core/visa';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, SignedInOnly } from '@/features/account';
import { useLiveDoc } from '@/platform/backend';
import { NotFound, Screen, Skeleton } from '@/ui';
import { DraftEditor } from './draft/draft-editor';
import { useOwnApplications } from './queries';
import { useStrings } from './strings';
import { SubmittedApplication } from './submitted-application';

function DraftLoader({ draft }: { draft: VisaDraft }): ReactNode {
  const t = useStrings();
  const passport = useLiveDoc<PassportDetails>(getAttachmentPath(draft.id, 'passport'));
  if (passport.data !== undefined) return <DraftEditor draft={draft} passport={passport.data} />;
  return (
    <Screen title={t('application')} parent="/visa">
      <LiveContent live={passport}>{() => null}</LiveContent>
    </Screen>
  );
}

function ApplicationLoader(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read from the cached list, so an application opens offline even if it was never opened before.
  const applications = useOwnApplications();
  const application = applications.data?.find((candidate) => candidate.id === id);
  if (application?.status === 'draft') return <DraftLoader key={id} draft={application} />;

  const missingState = applications.status === 'loading' ? <Skeleton /> : <NotFound />;
  return (
    <Screen title={t('application')} parent="/visa">
      <LiveContent live={applications}>
        {() => (application ? <SubmittedApplication application={application} /> : missingState)}
      </LiveContent>
    </Screen>
  );
}

export function VisaApplicationScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedInOnly title={t('application')}>
      <ApplicationLoader />
    </SignedInOnly>
  );
}
