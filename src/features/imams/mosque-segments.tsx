import { MOSQUES, type Mosque } from '@marhala/core/mosques';
import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { Segments } from '@/ui';
import { useStrings } from './strings';

interface MosqueSegmentsProps {
  value: Mosque;
  onChange(mosque: Mosque): void;
}

export function MosqueSegments(props: MosqueSegmentsProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const options = MOSQUES.map((value) => ({ value, label: common(`mosque.${value}`) }));
  return <Segments label={t('mosque')} options={options} {...props} />;
}
