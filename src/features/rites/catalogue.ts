import type { ComponentType } from 'react';
import { GreenDome, Kaaba, type FigureProps } from '@/ui';
import { FAREWELL_TAWAF } from './content/farewell-tawaf';
import { GHUSL } from './content/ghusl';
import { IHRAM } from './content/ihram';
import { SAI } from './content/sai';
import { TAHALLUL } from './content/tahallul';
import { TAWAF } from './content/tawaf';
import { TAYAMMUM } from './content/tayammum';
import { TRAVELLERS_PRAYER } from './content/travellers-prayer';
import type { RiteText } from './content/types';
import { VISITING_MADINAH } from './content/visiting-madinah';
import { WUDU } from './content/wudu';
import { TayammumDiagram, WuduDiagram } from './figures/body-diagrams';
import {
  FarewellEmblem,
  GhuslEmblem,
  IhramEmblem,
  PrayerMatEmblem,
  SaiEmblem,
  TahallulEmblem,
  TayammumEmblem,
  WuduEmblem,
} from './figures/emblems';
import { MiqatDiagram } from './figures/miqat-diagram';
import { RakahDiagram } from './figures/rakah-diagram';
import { SaiDiagram } from './figures/sai-diagram';
import { TawafDiagram } from './figures/tawaf-diagram';

export const RITE_GROUPS = {
  umrah: ['ihram', 'tawaf', 'sai', 'tahallul'],
  journey: ['farewell-tawaf', 'visiting-madinah', 'travellers-prayer'],
  taharah: ['wudu', 'ghusl', 'tayammum'],
} as const;

export type RiteId = (typeof RITE_GROUPS)[keyof typeof RITE_GROUPS][number];

interface Rite extends RiteText {
  Emblem: ComponentType<FigureProps>;
  Diagram?: ComponentType;
  nextRiteId?: RiteId;
}

export const RITES: Record<RiteId, Rite> = {
  ihram: { ...IHRAM, Emblem: IhramEmblem, Diagram: MiqatDiagram, nextRiteId: 'tawaf' },
  tawaf: { ...TAWAF, Emblem: Kaaba, Diagram: TawafDiagram, nextRiteId: 'sai' },
  sai: { ...SAI, Emblem: SaiEmblem, Diagram: SaiDiagram, nextRiteId: 'tahallul' },
  tahallul: { ...TAHALLUL, Emblem: TahallulEmblem, nextRiteId: 'farewell-tawaf' },
  'farewell-tawaf': { ...FAREWELL_TAWAF, Emblem: FarewellEmblem, Diagram: TawafDiagram },
  'visiting-madinah': { ...VISITING_MADINAH, Emblem: GreenDome },
  'travellers-prayer': { ...TRAVELLERS_PRAYER, Emblem: PrayerMatEmblem, Diagram: RakahDiagram },
  wudu: { ...WUDU, Emblem: WuduEmblem, Diagram: WuduDiagram },
  ghusl: { ...GHUSL, Emblem: GhuslEmblem },
  tayammum: { ...TAYAMMUM, Emblem: TayammumEmblem, Diagram: TayammumDiagram },
};

export function isRiteId(value: string): value is RiteId {
  return Object.keys(RITES).includes(value);
}

/** Returns the 1-based position of `riteId` within Umrah, or undefined if it is no part of it. */
export function getUmrahPosition(riteId: RiteId): number | undefined {
  const index = RITE_GROUPS.umrah.findIndex((id) => id === riteId);
  return index === -1 ? undefined : index + 1;
}
