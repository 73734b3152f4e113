import type { ReactNode } from 'react';
import { Screen } from '@/ui';
import { ExplanationCard } from './explanation-card';
import { useStrings } from './strings';

const TOPICS = [
  { key: 'device', icon: 'cellphone-lock', tone: 'accent' },
  { key: 'account', icon: 'cloud-lock-outline', tone: 'info' },
  { key: 'passport', icon: 'passport', tone: 'gold' },
  { key: 'others', icon: 'account-eye-outline', tone: 'violet' },
] as const;

export function StorageScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('storage.title')} parent="/settings">
      {TOPICS.map(({ key, icon, tone }) => (
        <ExplanationCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`storage.${key}.title`)}
          detail={t(`storage.${key}.detail`)}
        />
      ))}
    </Screen>
  );
}
