import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { IconButton } from '../controls/button';

export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Android's system Back follows it to `parent`, instead of exiting after a cold link. */
export function BackButton({ parent }: { parent?: Href }): ReactNode {
  const t = useCommon();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack(parent);
        return true;
      });
      return () => subscription.remove();
    }, [parent]),
  );
  return <IconButton icon="arrow-left" label={t('action.back')} onPress={() => goBack(parent)} />;
}
