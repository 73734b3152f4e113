import { useEffect, useState, type ReactNode } from 'react';
import { useProfileSetting, useProfileWatch } from '@/features/account';
import { usePrayerBackgroundTasks } from '@/features/prayer';
import { usePreferences } from '@/features/preferences';
import { usePushDelivery } from '@/features/push';
import { useTripSync } from '@/features/trip';
import { useWidgetSync } from '@/features/widgets';
import { useCommon } from '@/platform/i18n';
import { onSaveFailure } from '@/platform/storage';
import { toast } from '@/ui';

const FIRST_SCREEN_MS = 600;

interface BackgroundProps {
  onStart(): void;
}

function BackgroundTasks({ onStart }: BackgroundProps): null {
  const t = useCommon();
  const chosenLanguage = usePreferences((state) => state.language);
  useProfileWatch();
  useProfileSetting('locale', chosenLanguage, (language) => usePreferences.setState({ language }));
  usePrayerBackgroundTasks();
  useTripSync();
  useWidgetSync();
  usePushDelivery();
  useEffect(() => onSaveFailure(() => toast(t('storageFull'), { tone: 'danger' })), [t]);
  useEffect(() => onStart(), [onStart]);
  return null;
}

/** Work that belongs to no screen. It starts after the first one is up. */
export function Background(props: BackgroundProps): ReactNode {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return started && <BackgroundTasks {...props} />;
}
