import ICAL from 'ical.js';
import { createPlan } from '../../../test/support/saved-plan';
import { createCalendar } from './calendar';

const { trip, items } = createPlan();
const visit = {
  ...items.find((item) => item.placeId === 'quba'),
  day: 2,
  dayOffset: 0,
  reasons: [],
};
const rite = { ...items.find((item) => item.riteId === 'tawaf'), day: 5, dayOffset: 0 };

function exportAndParse(exportedItems, language = 'en') {
  const calendar = new ICAL.Component(
    ICAL.parse(createCalendar(trip, exportedItems, language, Date.UTC(2027, 0))),
  );
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

const getTimes = (event) => [event.startDate.toString(), event.endDate.toString()];

test('a visit from 07:30 to 08:15 Saudi time is read as 04:30Z to 05:15Z', () => {
  const [event] = exportAndParse([{ ...visit, time: '07:30', minutes: 45 }]);
  expect(getTimes(event)).toEqual(['2027-01-12T04:30:00Z', '2027-01-12T05:15:00Z']);
});

test('a rite from 23:00 to 02:00 ends after it starts', () => {
  const [event] = exportAndParse([{ ...rite, time: '23:00', minutes: 180 }]);
  expect(getTimes(event)).toEqual(['2027-01-15T20:00:00Z', '2027-01-15T23:00:00Z']);
});

test('an item after midnight falls on the next date', () => {
  const [event] = exportAndParse([{ ...rite, time: '03:30', dayOffset: 1 }]);
  expect(event.startDate.toString()).toBe('2027-01-16T00:30:00Z');
});

test('an untimed item is an all-day event', () => {
  const [event] = exportAndParse([{ ...visit, time: null }]);
  expect(getTimes(event)).toEqual(['2027-01-12', '2027-01-13']);
});

test("a mixed party's Rawdah visit is one event for women and one for men", () => {
  const events = exportAndParse(
    items.filter((item) => item.placeId === 'rawdah'),
    'ms',
  );
  expect(events.map((event) => event.summary).sort()).toEqual([
    'Raudhah (lelaki)',
    'Raudhah (wanita)',
  ]);
});

test('every event has its own UID', () => {
  const uids = exportAndParse(items).map((event) => event.uid);
  expect(new Set(uids).size).toBe(items.length + 1);
});

test('deleted and unscheduled items are left out', () => {
  const events = exportAndParse([rite, { ...visit, day: null }, { ...visit, deleted: true }]);
  expect(events.map((event) => event.summary)).toEqual(['Tawaf']);
});

test("a user's title and note are read back as the same text", () => {
  const text = 'Gate 25; bring water, dates \\ zamzam\nEND:VEVENT\nBEGIN:VEVENT';
  const events = exportAndParse([{ ...visit, title: text, note: text }]);
  expect(events.map((event) => [event.summary, event.description])).toEqual([[text, text]]);
});

test('a bare carriage return in a note is escaped as a line break', () => {
  const [event] = exportAndParse([{ ...visit, note: 'Gate 25\rLevel 2' }]);
  expect(event.description).toBe('Gate 25\nLevel 2');
});
