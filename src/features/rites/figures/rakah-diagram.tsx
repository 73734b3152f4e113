import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useCommon } from '@/platform/i18n';
import { art } from '@/ui';
import { useStrings } from '../strings';
import { Diagram, DiagramLabel } from './diagram';

const COLUMN_WIDTH = 60;
const BLOCK_SPACING = 20;
const BOTTOM_BLOCK_Y = 62;

const RAKAH_COUNTS = [
  { prayer: 'fajr', fullCount: 2, travellerCount: 2 },
  { prayer: 'dhuhr', fullCount: 4, travellerCount: 2 },
  { prayer: 'asr', fullCount: 4, travellerCount: 2 },
  { prayer: 'maghrib', fullCount: 3, travellerCount: 3 },
  { prayer: 'isha', fullCount: 4, travellerCount: 2 },
] as const;

function RakahBlock({ index, isOmitted }: { index: number; isOmitted: boolean }): ReactNode {
  const y = BOTTOM_BLOCK_Y - index * BLOCK_SPACING;
  const bounds = { x: -20, y, width: 40, height: 17, rx: 6 };
  if (isOmitted)
    return <Rect {...bounds} fill="none" stroke={art.marbleShade} strokeDasharray={[3, 3]} />;
  return (
    <>
      <Rect {...bounds} fill={art.goldLight} />
      <DiagramLabel x={0} y={y + bounds.height / 2} color={art.kiswah}>
        {String(index + 1)}
      </DiagramLabel>
    </>
  );
}

export function RakahDiagram(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  return (
    <Diagram description={t('diagram.rakahs')} height={142} caption={t('diagram.omittedRakahs')}>
      {RAKAH_COUNTS.map(({ prayer, fullCount, travellerCount }, columnIndex) => (
        <G key={prayer} transform={`translate(${(columnIndex + 0.5) * COLUMN_WIDTH} 0)`}>
          {Array.from({ length: fullCount }, (_, index) => (
            <RakahBlock key={index} index={index} isOmitted={index >= travellerCount} />
          ))}
          <DiagramLabel x={0} y={94}>
            {common(`prayer.${prayer}`)}
          </DiagramLabel>
        </G>
      ))}
      <Path
        d="M70 108Q70 116 78 116H162Q170 116 170 108M190 108Q190 116 198 116H282Q290 116 290 108"
        fill="none"
        stroke={art.gold}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {[120, 240].map((x) => (
        <DiagramLabel key={x} x={x} y={130} color={art.goldLight}>
          {t('diagram.mayJoin')}
        </DiagramLabel>
      ))}
    </Diagram>
  );
}
