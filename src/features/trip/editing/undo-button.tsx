import type { ReactNode } from 'react';
import { IconButton } from '@/ui';
import { useCanUndo } from '../store/mutations';
import { useStrings } from '../strings';
import { undoWithToast } from './apply-edit';

export function UndoButton({ tripId }: { tripId: string }): ReactNode {
  const t = useStrings();
  const canUndo = useCanUndo(tripId);
  if (!canUndo) return null;
  return (
    <IconButton
      icon="undo-variant"
      label={t('result.undoLast')}
      onPress={() => undoWithToast(tripId)}
    />
  );
}
