// For each arrival date in argv, prints a 3-night trip's dates and two items added to its day 2.
// Tests run it in a child process, to vary the device's time zone through TZ.
import { addCustomItem } from '@marhala/core/trip-edits';
import { listOccurrences } from '@marhala/core/trip-summary';
import { createPlan } from './trips';

function describePlan(arrival) {
  const { trip, view, ...plan } = createPlan({ arrival, meccaNights: 3, medinaNights: 0 });
  let { items } = plan;
  for (const time of ['00:30', '23:30']) {
    const fields = { id: `at-${time}`, day: 2, title: time, time, minutes: 15, note: '' };
    items = addCustomItem(trip, items, fields).items;
  }
  return {
    dates: view.days.map(({ date }) => date),
    occurrences: listOccurrences(trip, items)
      .filter(({ item }) => item.kind === 'custom')
      .map(({ date, time, start }) => ({ date, time, start })),
  };
}

console.log(JSON.stringify(process.argv.slice(2).map(describePlan)));
