import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';
import {
  getMagneticHeading,
  getShortestRotation,
  getTurn,
  isFieldDistorted,
  needsPositionFix,
  qiblaBearing,
  resolveQibla,
} from '.';

const SEED = 20270108;
const KUALA_LUMPUR = { latitude: 3.139, longitude: 101.6869 };
const KAABA = { latitude: 21.4225, longitude: 39.8262 };
const JEDDAH = { latitude: 21.5433, longitude: 39.1728 };
const KM_PER_LATITUDE_DEGREE = 111.2;

function createFixNorthOfKaaba(distanceKm, accuracyKm = 0.02) {
  return { ...KAABA, latitude: KAABA.latitude + distanceKm / KM_PER_LATITUDE_DEGREE, accuracyKm };
}

describe('qiblaBearing', () => {
  test('is 293 degrees in Kuala Lumpur', () => {
    expect(Math.round(qiblaBearing(KUALA_LUMPUR))).toBe(293);
  });

  // Expected values are published by batoulapps/adhan-js.
  test.each([
    ['New York', 40.7128, -74.0059, 58.4817],
    ['Anchorage', 61.2181, -149.9003, 350.883],
    ['Sydney', -33.8688, 151.2093, 277.4996],
    ['London', 51.5074, -0.1278, 118.987],
  ])('matches the published bearing of %s', (_city, latitude, longitude, expectedBearing) => {
    expect(qiblaBearing({ latitude, longitude })).toBeCloseTo(expectedBearing, 2);
  });

  test('agrees with adhan across Malaysia and Indonesia', () => {
    const latitudes = fc.double({ min: -11, max: 8, noNaN: true });
    const longitudes = fc.double({ min: 95, max: 141, noNaN: true });
    fc.assert(
      fc.property(latitudes, longitudes, (latitude, longitude) => {
        const expectedBearing = Qibla(new Coordinates(latitude, longitude));
        expect(qiblaBearing({ latitude, longitude })).toBeCloseTo(expectedBearing, 2);
      }),
      { seed: SEED },
    );
  });
});

describe('getShortestRotation', () => {
  test.each([
    [359, 1, 2],
    [1, 359, -2],
    [725, 0, -5],
    [-370, 10, 20],
  ])('from %d to %d is %d', (startDegrees, endDegrees, expectedRotation) => {
    expect(getShortestRotation(startDegrees, endDegrees)).toBe(expectedRotation);
  });
});

describe('getTurn', () => {
  test('is left when facing north in Kuala Lumpur', () => {
    expect(getTurn(0, qiblaBearing(KUALA_LUMPUR), false)).toBe('left');
  });

  test('is right when facing south in Kuala Lumpur', () => {
    expect(getTurn(180, qiblaBearing(KUALA_LUMPUR), false)).toBe('right');
  });

  test('aligns across north', () => {
    expect(getTurn(359, 1, false)).toBe('aligned');
  });

  test('keeps an alignment at an offset that would not start one', () => {
    expect([getTurn(298, 293, true), getTurn(298, 293, false)]).toEqual(['aligned', 'left']);
  });
});

describe('getMagneticHeading', () => {
  const FACE_UP = { x: 0, y: 0, z: 1 };

  test.each([
    ['top', { x: 0, y: 30, z: -20 }, 0],
    ['left', { x: -30, y: 0, z: -20 }, 90],
    ['bottom', { x: 0, y: -30, z: -20 }, 180],
    ['right', { x: 30, y: 0, z: -20 }, 270],
  ])('reads a flat device whose %s edge points north', (_edge, field, expectedHeading) => {
    expect(getMagneticHeading(field, FACE_UP)).toBeCloseTo(expectedHeading);
  });

  test('is unchanged when the top edge is raised by 45 degrees', () => {
    const raiseTopEdge = ({ x, y, z }) => ({
      x,
      y: (y + z) * Math.SQRT1_2,
      z: (z - y) * Math.SQRT1_2,
    });
    const fieldFacingNorthEast = { x: -21, y: 21, z: -20 };
    const up = { x: 0, y: 0, z: 9.8 };
    expect(getMagneticHeading(raiseTopEdge(fieldFacingNorthEast), raiseTopEdge(up))).toBeCloseTo(
      45,
    );
  });
});

test.each([
  [0, true],
  [42, false],
  [150, true],
])('isFieldDistorted at %d microtesla is %s', (microtesla, isDistorted) => {
  expect(isFieldDistorted({ x: 0, y: microtesla, z: 0 })).toBe(isDistorted);
});

describe('resolveQibla', () => {
  test('reports a user in the courtyard as beside the Kaaba', () => {
    expect(resolveQibla(KAABA, createFixNorthOfKaaba(0.05))).toEqual({ kind: 'besideKaaba' });
  });

  test('gives no bearing from a Makkah place without a position fix', () => {
    expect(resolveQibla(createFixNorthOfKaaba(3))).toEqual({ kind: 'positionTooCoarse' });
  });

  test('gives no bearing from an approximate fix in Makkah', () => {
    expect(resolveQibla(KAABA, createFixNorthOfKaaba(0.1, 2))).toEqual({
      kind: 'positionTooCoarse',
    });
  });

  test('prefers a fix south of the Kaaba to a stale place north of it', () => {
    const qibla = resolveQibla(createFixNorthOfKaaba(4), createFixNorthOfKaaba(-1));
    expect(qibla).toMatchObject({ bearing: 0, distanceKm: expect.closeTo(1) });
  });

  test('ignores a fix outside the chosen city', () => {
    const qibla = resolveQibla(JEDDAH, { ...KUALA_LUMPUR, accuracyKm: 0.02 });
    expect(qibla).toMatchObject({ bearing: qiblaBearing(JEDDAH) });
  });
});

test('only a place near Makkah needs a position fix', () => {
  expect([JEDDAH, KUALA_LUMPUR].map(needsPositionFix)).toEqual([true, false]);
});
