import { createCalendar } from '@marhala/core/trip-export';
import { createPlan } from '../../test/support/saved-plan';

test('a calendar file is written on an engine without a crypto global', () => {
  const { trip, items } = createPlan();
  const writeCalendar = () => createCalendar(trip, items, 'en', Date.UTC(2027, 0));
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  expect(writeCalendar).toThrow();

  jest.requireActual('./crypto-polyfill');
  expect(writeCalendar()).toContain('SUMMARY:Tawaf');
});
