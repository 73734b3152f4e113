import type { City } from '@marhala/core/trip';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 104;

const ARCADE_HEIGHT = 17;
const ARCH_PITCH = 15;

// Each function returns SVG path data for a shape centred on `x` that stands on the baseline.

function drawMinaret(x: number, height: number): string {
  const shaftHeight = height - 22;
  return (
    `M${x - 2.5} ${SCENE_HEIGHT}v${-shaftHeight}h-2v-2.5h2.5v-8h-1.5v-2h1.8l1.7 -9.5` +
    `l1.7 9.5h1.8v2h-1.5v8h2.5v2.5h-2v${shaftHeight}z`
  );
}

function drawDome(x: number): string {
  return `M${x - 8} ${SCENE_HEIGHT - ARCADE_HEIGHT}c-1 -6 4 -8 8 -11c4 3 9 5 8 11z`;
}

function drawClockTower(x: number): string {
  const tower = `M${x - 17} ${SCENE_HEIGHT}v-34h9v-8h2v-20h2l4 -13l4 13h2v20h2v8h9v34z`;
  const clockFace = `M${x - 3.8} ${SCENE_HEIGHT - 55}a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0z`;
  return tower + clockFace;
}

function drawCanopy(x: number): string {
  return `M${x - 1} ${SCENE_HEIGHT}v-24q-2 -7 -13 -9v-1.5h28v1.5q-11 2 -13 9v24z`;
}

function drawArch(x: number): string {
  return `M${x - 4} ${SCENE_HEIGHT}v-7q0 -4 4 -6q4 2 4 6v7z`;
}

const arches = Array.from({ length: SCENE_WIDTH / ARCH_PITCH }, (_, index) =>
  drawArch((index + 0.5) * ARCH_PITCH),
);

/** Fill with the even-odd rule, which cuts the arches out of the wall. */
export const ARCADE_PATH = `M0 ${SCENE_HEIGHT}v${-ARCADE_HEIGHT}h${SCENE_WIDTH}v${ARCADE_HEIGHT}z${arches.join('')}`;

export const HILLS_PATH = 'M0 104V70L26 56 48 68 74 60 120 84H236L284 60 306 68 334 52 360 68V104Z';

export const BUILDING_PATHS: Record<City, string> = {
  mecca: [
    drawClockTower(250),
    ...[140, 220].map((x) => drawMinaret(x, 68)),
    drawMinaret(122, 56),
    ...[64, 84, 104, 280, 300].map(drawDome),
  ].join(''),
  medina: [
    ...[134, 230].map((x) => drawMinaret(x, 66)),
    ...[76, 108, 256, 288].map(drawCanopy),
  ].join(''),
};
