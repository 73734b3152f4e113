import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { MADINAH, MAKKAH, METHOD_SETTINGS, prayerDay, PRAYERS, resolveMethod, TIME_NAMES } from '.';
import { placeAt } from '../places';
import { addDays, clockIn, clockToMinutes, dateIn, MINUTE_MS } from '../time';

const locate = (latitude, longitude) => placeAt({ latitude, longitude });

const KUALA_LUMPUR = locate(3.139, 101.6869);
const JAKARTA = locate(-6.2088, 106.8456);
const LONDON = locate(51.5074, -0.1278);

function getClock(place, date, name, settings?) {
  return clockIn(prayerDay(place, date, settings)[name], place.timeZone);
}

function expectStrictlyIncreasing(instants) {
  instants.slice(1).forEach((instant, index) => expect(instant).toBeGreaterThan(instants[index]));
}

describe('official timetables', () => {
  test.each(
    [
      ['Makkah', MAKKAH, '2026-01-01', '05:38 12:25 15:29 17:50 19:20'],
      ['Jeddah', locate(21.5, 39.17), '2026-10-01', '04:59 12:14 15:37 18:12 19:42'],
      ['Kuala Lumpur', KUALA_LUMPUR, '2026-01-01', '06:06 13:19 16:42 19:17 20:31'],
      ['Kuala Lumpur', KUALA_LUMPUR, '2027-01-01', '06:04 13:19 16:42 19:16 20:31'],
      ['Kajang', locate(2.993, 101.79), '2026-06-21', '05:52 13:18 16:44 19:27 20:43'],
      ['Kajang', locate(2.993, 101.79), '2027-06-21', '05:50 13:16 16:42 19:24 20:40'],
      ['Kapit', locate(2.0, 112.93), '2026-01-01', '05:24 12:38 16:01 18:36 19:51'],
      ['Kapit', locate(2.0, 112.93), '2027-01-01', '05:19 12:35 15:58 18:34 19:49'],
      ['Kota Bharu', locate(6.1168, 102.2777), '2027-01-30', '06:18 13:27 16:48 19:22 20:30'],
      ['Bandung', locate(-6.9175, 107.6191), '2026-05-01', '04:34 11:50 15:10 17:50 18:56'],
      ['Jayapura', locate(-2.5337, 140.7181), '2026-05-01', '04:17 11:38 14:58 17:38 18:49'],
      ['Singapore', locate(1.3024, 103.859), '2026-03-01', '05:57 13:18 16:31 19:21 20:29'],
    ].map(([name, place, date, official]) => ({ name, place, date, official })),
  )('$name on $date is never early and at most a minute late', ({ place, date, official }) => {
    official.split(' ').forEach((expected, index) => {
      const error =
        clockToMinutes(getClock(place, date, PRAYERS[index])) - clockToMinutes(expected);
      expect([0, 1]).toContain(error);
    });
  });

  test("Jakarta matches Kemenag's row exactly", () => {
    const clocks = TIME_NAMES.map((name) => getClock(JAKARTA, '2025-09-01', name));
    expect(clocks).toEqual(['04:38', '05:50', '11:56', '15:14', '17:56', '19:05']);
  });

  test.each(['Asia/Kuala_Lumpur', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    "Makkah's Fajr is 05:33 on a device set to %s",
    (deviceTimeZone) => {
      // Jest cannot change the time zone of its own process.
      const script = `const { MAKKAH, prayerDay } = require(${JSON.stringify(__dirname)});
        process.stdout.write(String(prayerDay(MAKKAH, '2026-02-18').fajr));`;
      const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
        env: { ...process.env, TZ: deviceTimeZone },
      });
      expect(clockIn(Number(output), MAKKAH.timeZone)).toBe('05:33');
    },
  );
});

describe('Ramadan', () => {
  test.each([
    ['2026-02-17', '19:50'],
    ['2026-02-18', '20:20'],
    ['2026-03-19', '20:32'],
    ['2026-03-20', '20:02'],
  ])("Makkah's Isha on %s is %s", (date, expected) => {
    expect(getClock(MAKKAH, date, 'isha')).toBe(expected);
  });

  test.each([
    ['2026-02-17', 1],
    ['2026-02-18', -1],
  ])("on %s a Hijri offset of %i does not move Umm al-Qura's times", (date, hijriOffsetDays) => {
    expect(prayerDay(MADINAH, date, { hijriOffsetDays })).toEqual(prayerDay(MADINAH, date));
  });

  test('imsak is 10 minutes before Fajr', () => {
    const { imsak, fajr } = prayerDay(KUALA_LUMPUR, '2027-02-08');
    expect(fajr - imsak).toBe(10 * MINUTE_MS);
  });

  test('there is no imsak on the day before Ramadan', () => {
    expect(prayerDay(KUALA_LUMPUR, '2027-02-07').imsak).toBeNull();
  });

  test('imsak follows the Hijri offset under other methods', () => {
    expect(prayerDay(KUALA_LUMPUR, '2027-02-08', { hijriOffsetDays: -1 }).imsak).toBeNull();
  });

  test('Perlis has no imsak', () => {
    expect(prayerDay(locate(6.4406, 100.1984), '2027-02-10').imsak).toBeNull();
  });
});

describe('settings', () => {
  test.each([
    ['SA', 'ummAlQura'],
    ['MY', 'jakim'],
    ['ID', 'kemenag'],
    ['SG', 'muis'],
    ['TR', 'diyanet'],
    ['EG', 'egypt'],
    ['PK', 'karachi'],
    ['US', 'isna'],
    ['QA', 'qatar'],
    ['FR', 'mwl'],
  ])('the automatic method in %s is %s', (country, expected) => {
    expect(resolveMethod({ ...MAKKAH, country }, 'auto')).toBe(expected);
  });

  test("JAKIM outside Malaysia uses its 18° angles at the user's position", () => {
    const { fajr, isha } = prayerDay(MAKKAH, '2027-01-10', { method: 'karachi' });
    expect(prayerDay(MAKKAH, '2027-01-10', { method: 'jakim' })).toMatchObject({ fajr, isha });
  });

  test('Hanafi Asr is about an hour later', () => {
    const standard = prayerDay(KUALA_LUMPUR, '2027-01-10');
    const hanafi = prayerDay(KUALA_LUMPUR, '2027-01-10', { asrSchool: 'hanafi' });
    expect(Math.abs((hanafi.asr - standard.asr) / MINUTE_MS - 60)).toBeLessThan(10);
  });

  test('an adjustment moves only its own prayer', () => {
    const day = prayerDay(JAKARTA, '2027-01-10');
    expect(prayerDay(JAKARTA, '2027-01-10', { adjustmentMinutes: { maghrib: 3 } })).toEqual({
      ...day,
      maghrib: day.maghrib + 3 * MINUTE_MS,
    });
  });
});

describe('time zones and high latitudes', () => {
  test("Cairo's Dhuhr moves by an hour when daylight saving starts", () => {
    const cairo = locate(30.0444, 31.2357);
    const [before, after] = ['2023-04-27', '2023-04-28'].map((date) =>
      clockToMinutes(getClock(cairo, date, 'dhuhr')),
    );
    expect(after - before).toBe(60);
  });

  test('Dhuhr on the Chatham Islands falls on the requested date', () => {
    const { dhuhr } = prayerDay(locate(-43.815, -176.709), '2024-01-06');
    expect(dateIn(dhuhr, 'Pacific/Chatham')).toBe('2024-01-06');
  });

  test.each([
    ['midnight sun', 66.72, 17.72, '2020-06-21'],
    ['a noon sun on the horizon', 69.65, 18.96, '2026-01-19'],
    ['polar night', 78.22, 15.65, '2026-12-21'],
  ])('%s gives ordered times that are marked as estimated', (_, latitude, longitude, date) => {
    const day = prayerDay(locate(latitude, longitude), date);
    expectStrictlyIncreasing(TIME_NAMES.map((name) => day[name]));
    expect(day.isEstimated).toBe(true);
  });

  test("Dhuhr at the South Pole is near its time zone's noon", () => {
    expect(getClock(locate(-90, 0), '2030-06-14', 'dhuhr')).toMatch(/^12:0/);
  });

  test("London's Fajr in late May is limited to well after midnight", () => {
    expect(getClock(LONDON, '2021-05-26', 'fajr')).toMatch(/^02:3/);
  });

  test("London's winter times are not estimated", () => {
    expect(prayerDay(LONDON, '2021-01-26').isEstimated).toBe(false);
  });
});

describe('anywhere on Earth, on any date', () => {
  const PARAMETERS = { seed: 1448, numRuns: 400 };
  const createDegreesArbitrary = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const anyPlace = fc
    .tuple(
      fc.oneof(createDegreesArbitrary(-90, 90), createDegreesArbitrary(62, 72)),
      createDegreesArbitrary(-180, 180),
    )
    .map(([latitude, longitude]) => locate(latitude, longitude));
  const anyDate = fc.integer({ min: 0, max: 36_500 }).map((days) => addDays('2015-01-01', days));
  const anySettings = fc.record({
    method: fc.constantFrom(...METHOD_SETTINGS),
    asrSchool: fc.constantFrom('standard', 'hanafi'),
  });
  const anyAdjustments = fc.dictionary(
    fc.constantFrom(...PRAYERS),
    fc.integer({ min: -30, max: 30 }),
  );

  test("the times are in order and precede the next day's Fajr", () => {
    const property = fc.property(anyPlace, anyDate, anySettings, (place, date, settings) => {
      const day = prayerDay(place, date, settings);
      const nextDay = prayerDay(place, addDays(date, 1), settings);
      expectStrictlyIncreasing([...TIME_NAMES.map((name) => day[name]), nextDay.fajr]);
    });
    fc.assert(property, PARAMETERS);
  });

  test('Dhuhr falls on the requested date', () => {
    const property = fc.property(anyPlace, anyDate, anySettings, (place, date, settings) => {
      expect(dateIn(prayerDay(place, date, settings).dhuhr, place.timeZone)).toBe(date);
    });
    fc.assert(property, PARAMETERS);
  });

  test('adjustments keep the times in order', () => {
    const property = fc.property(
      anyPlace,
      anyDate,
      anyAdjustments,
      (place, date, adjustmentMinutes) => {
        const day = prayerDay(place, date, { adjustmentMinutes });
        expectStrictlyIncreasing(TIME_NAMES.map((name) => day[name]));
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
