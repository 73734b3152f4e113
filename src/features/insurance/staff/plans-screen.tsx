import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { LiveContent, RoleOnly } from '@/features/account';
import { useFormat } from '@/platform/i18n';
import { Banner, Button, GroupedList, ListRow, Screen, StateView } from '@/ui';
import { usePlans } from '../queries';
import { useStrings } from '../strings';
import { PlanSheet } from './plan-sheet';

export function PlansScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const livePlans = usePlans();
  const [editedPlanId, setEditedPlanId] = useState<string>();
  return (
    <RoleOnly only="staff" title={t('staff.plans')}>
      <Screen
        title={t('staff.plans')}
        parent="/staff"
        footer={
          <Button
            icon="plus"
            label={t('staff.addPlan')}
            onPress={() => setEditedPlanId(randomUUID())}
          />
        }
      >
        <LiveContent live={livePlans}>
          {(plans) =>
            plans.length === 0 ? (
              <StateView icon="shield-off-outline" title={t('plans.empty')} />
            ) : (
              <GroupedList>
                {plans.map(({ id, name, dailyRateCents, currency, active }) => (
                  <ListRow
                    key={id}
                    icon={active ? 'shield-check-outline' : 'eye-off-outline'}
                    tone={active ? 'accent' : 'muted'}
                    title={name}
                    detail={`${format.money(dailyRateCents, currency)} ${t('plans.rate')}`}
                    value={active ? undefined : t('staff.hidden')}
                    onPress={() => setEditedPlanId(id)}
                  />
                ))}
              </GroupedList>
            )
          }
        </LiveContent>
        <Banner message={t('staff.plansHelp')} />
        {editedPlanId && (
          <PlanSheet
            planId={editedPlanId}
            plan={livePlans.data?.find(({ id }) => id === editedPlanId)}
            onClose={() => setEditedPlanId(undefined)}
          />
        )}
      </Screen>
    </RoleOnly>
  );
}
