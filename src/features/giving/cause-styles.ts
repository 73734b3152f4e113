import type { CauseType } from '@marhala/core/giving';
import type { GradientName, IconName, Tone } from '@/ui';

interface CauseStyle {
  icon: IconName;
  tone: Tone;
  gradient: GradientName;
}

export const CAUSE_STYLES: Record<CauseType, CauseStyle> = {
  sedekah: { icon: 'hand-heart', tone: 'accent', gradient: 'green' },
  waqaf: { icon: 'sprout', tone: 'gold', gradient: 'amber' },
  sabil: { icon: 'water', tone: 'info', gradient: 'steel' },
};
