import type { DayView } from '@marhala/core/planner';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Row, Text } from '@/ui';
import { AddSheet } from '../editing/add-sheet';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';

interface DayActionsProps {
  plan: Plan;
  dayView: DayView;
}

export function DayActions({ plan, dayView }: DayActionsProps): ReactNode {
  const t = useStrings();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="tonal"
          icon="plus"
          label={t('day.add')}
          onPress={() => setAdding(true)}
        />
        {dayView.items.length > 1 && (
          <Button
            grow
            variant="tonal"
            icon="swap-vertical"
            label={t('day.reorder')}
            onPress={() => router.push(`/trip/reorder?day=${dayView.day}`)}
          />
        )}
      </Row>
      <Text variant="caption" color="muted" center>
        {t('day.timesNote')}
      </Text>
      {isAdding && <AddSheet plan={plan} day={dayView.day} onClose={() => setAdding(false)} />}
    </>
  );
}
