import type { ReactNode } from 'react';
import { Badge, Banner, Column, ProgressBar, Row, Text } from '@/ui';
import { useStrings } from '../strings';
import type { Autosave } from './use-autosave';

export const STEPS = ['details', 'passportPhoto', 'portrait', 'review'] as const;

const SAVE_BADGES = {
  saved: { tone: 'accent', icon: 'cloud-check-outline' },
  saving: { tone: 'muted', icon: 'cloud-upload-outline' },
  unsaved: { tone: 'warning', icon: 'cloud-off-outline' },
} as const;

interface StepHeaderProps {
  stepIndex: number;
  saveStatus: Autosave['status'];
}

export function StepHeader({ stepIndex, saveStatus }: StepHeaderProps): ReactNode {
  const t = useStrings();
  const progressLabel = t('step.progress', { number: stepIndex + 1, count: STEPS.length });
  return (
    <Column>
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="label" color="muted">
          {progressLabel}
        </Text>
        <Badge {...SAVE_BADGES[saveStatus]} label={t(`draft.${saveStatus}`)} />
      </Row>
      <ProgressBar label={progressLabel} progress={(stepIndex + 1) / STEPS.length} />
      {saveStatus === 'unsaved' && <Banner tone="warning" message={t('draft.unsavedHelp')} />}
      <Text role="heading" aria-level={2} variant="headline">
        {t(`step.${STEPS[stepIndex]!}`)}
      </Text>
    </Column>
  );
}
