import {
  getAttachmentPath,
  submitVisa,
  type PassportDetails,
  type PhotoKind,
  type VisaDraft,
} from '@marhala/core/visa';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useServerAction } from '@/features/account';
import { useTrips } from '@/features/trip';
import { callServer, writeDocs } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { ActionNotice, Button, IconButton, Row, Screen, useLeaveGuard } from '@/ui';
import { DeleteButton } from '../delete-button';
import { useVisaFee } from '../queries';
import { useStrings } from '../strings';
import { DetailsStep } from './details-step';
import { PhotoStep } from './photo-step';
import { ReviewStep } from './review-step';
import { StepHeader, STEPS } from './step-header';
import { useAutosave } from './use-autosave';
import { useTravellerForm } from './use-traveller-form';

const REFUSAL_REASONS = [
  'invalidDetails',
  'photoMissing',
  'photoInvalid',
  'duplicateApplication',
  'tripEnded',
  'feeNotSet',
  'priceChanged',
] as const;

/** A draft follows its trip's dates. It keeps its stored dates if the trip was deleted. */
function useDraftWithTripDates(draft: VisaDraft): VisaDraft {
  const { arrival, departure } = useTrips().find(({ id }) => id === draft.tripId) ?? draft;
  return { ...draft, arrival, departure };
}

interface DraftEditorProps {
  draft: VisaDraft;
  passport: PassportDetails | null;
}

export function DraftEditor({ draft: storedDraft, passport }: DraftEditorProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const draft = useDraftWithTripDates(storedDraft);
  const { data: fee } = useVisaFee();
  const autosave = useAutosave();
  const { control, handleSubmit } = useTravellerForm(draft, passport, autosave);
  const releaseLeaveGuard = useLeaveGuard(autosave.status !== 'saved');
  const [stepIndex, setStepIndex] = useState(0);
  const [localPhotos, setLocalPhotos] = useState<Partial<Record<PhotoKind, string>>>({});
  const scrollRef = useRef<ScrollView>(null);
  const action = useServerAction((reason) => {
    const knownReason = REFUSAL_REASONS.find((candidate) => candidate === reason);
    return knownReason && t(`error.${knownReason}`);
  });
  const step = STEPS[stepIndex];

  function showStep(index: number): void {
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function savePhoto(kind: PhotoKind, jpegBase64: string): void {
    setLocalPhotos({ ...localPhotos, [kind]: jpegBase64 });
    autosave.enqueueWrite({ path: getAttachmentPath(draft.id, kind), set: { jpegBase64 } });
  }

  async function sendDraft(expectedFeeCents: number): Promise<void> {
    const { id: applicationId, arrival, departure } = draft;
    await autosave.flushWrites();
    if (arrival !== storedDraft.arrival || departure !== storedDraft.departure) {
      await writeDocs([
        { path: `visaApplications/${applicationId}`, update: { arrival, departure } },
      ]);
    }
    await callServer(submitVisa, { applicationId, expectedFeeCents });
  }

  function validateAndSubmit(): void {
    void handleSubmit(
      () => action.run(() => sendDraft(fee?.feeCents ?? 0)),
      () => showStep(0),
    )();
  }

  const footer = (
    <>
      {step === 'review' && <ActionNotice action={action} />}
      <Row>
        {stepIndex > 0 && (
          <IconButton
            variant="tonal"
            icon="chevron-left"
            label={common('action.previous')}
            onPress={() => showStep(stepIndex - 1)}
          />
        )}
        {step === 'review' ? (
          <Button
            grow
            label={t('draft.submit')}
            busy={action.busy}
            disabled={action.offline}
            onPress={validateAndSubmit}
          />
        ) : (
          <Button grow label={common('action.next')} onPress={() => showStep(stepIndex + 1)} />
        )}
      </Row>
    </>
  );

  return (
    <Screen title={t('application')} parent="/visa" scrollRef={scrollRef} footer={footer}>
      <StepHeader stepIndex={stepIndex} saveStatus={autosave.status} />
      {step === 'details' && (
        <>
          <DetailsStep control={control} arrival={draft.arrival} />
          <DeleteButton
            applicationId={draft.id}
            label={t('draft.delete')}
            onDeleted={releaseLeaveGuard}
          />
        </>
      )}
      {(step === 'passportPhoto' || step === 'portrait') && (
        <PhotoStep
          key={step}
          applicationId={draft.id}
          kind={step}
          localJpegBase64={localPhotos[step]}
          onChange={(jpegBase64) => savePhoto(step, jpegBase64)}
        />
      )}
      {step === 'review' && (
        <ReviewStep draft={draft} control={control} localPhotos={localPhotos} fee={fee} />
      )}
    </Screen>
  );
}
