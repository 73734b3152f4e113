import type { ReactNode } from 'react';
import { NotFound, Screen } from '@/ui';
import { useStrings } from './strings';

export function RiteNotFoundScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('title')} parent="/rites">
      <NotFound />
    </Screen>
  );
}
