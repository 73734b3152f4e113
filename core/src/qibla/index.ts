export { getShortestRotation, normalizeDegrees } from '../angles';
export { qiblaBearing } from './bearing';
export { getMagneticHeading, getTurn, isFieldDistorted, type Turn, type Vector } from './compass';
export {
  needsPositionFix,
  resolveQibla,
  type PositionFix,
  type QiblaDirection,
} from './resolve-qibla';
