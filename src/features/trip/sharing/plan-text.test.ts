import { buildPlanView } from '@marhala/core/planner';
import { createPlan } from '../../../../test/support/saved-plan';
import { formatTripMessage } from './plan-text';

function formatPlan({ trip, items }, language = 'en') {
  return formatTripMessage(trip, buildPlanView(trip, items).days, language);
}

test("the message starts with the dates and stays in the user's language", () => {
  expect(formatPlan(createPlan(), 'ms').split('\n').slice(0, 3)).toEqual([
    'Jadual umrah: 11 Jan – 20 Jan 2027',
    'Madinah 4 malam',
    'Makkah 5 malam',
  ]);
});

test('a rite after midnight says so', () => {
  const message = formatPlan(createPlan({ firstCity: 'mecca', landingTime: '23:30' }));
  expect(message).toMatch(/^0\d:\d\d Tawaf \(After midnight\)$/m);
});

test('notes are left out', () => {
  const { trip, items } = createPlan();
  const itemsWithNotes = items.map((item) => ({ ...item, note: 'Room 1204' }));
  expect(formatPlan({ trip, items: itemsWithNotes })).not.toContain('Room 1204');
});
