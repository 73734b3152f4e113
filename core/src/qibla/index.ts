export { getShortestRotation, normalizeDegrees, toRadians } from './angles';
export { KAABA_COORDINATES, qiblaBearing } from './bearing';
