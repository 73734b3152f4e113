import type { ComponentProps, ReactNode } from 'react';
import { usePreferences } from '@/features/preferences';
import { readingScale, Text } from '@/ui';

/** `Text` at the user's reading size. */
export function GuideText(props: Omit<ComponentProps<typeof Text>, 'style'>): ReactNode {
  const readingSize = usePreferences((state) => state.readingSize);
  return <Text {...props} style={readingScale[readingSize].text} />;
}
