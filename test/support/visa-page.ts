import { getButton } from './browser';
import { openNewPlan } from './trip-page';
import { ARRIVAL } from './visas';

/** Saves a trip for two on the device, from `ARRIVAL` to `DEPARTURE`. Resolves to its id. */
export async function saveUpcomingTrip(page) {
  const { trip } = await openNewPlan(page, { arrival: ARRIVAL });
  return trip.id;
}

export async function choosePhotoFile(page, buffer, { mimeType = 'image/jpeg' } = {}) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose from gallery|Pilih dari galeri)$/).click();
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}

/** Picks the 15th of a month in the open single-date calendar, which starts on today's month. */
export async function pickMidMonthDate(page, date) {
  const today = await page.evaluate(() => ({
    year: new Date().getFullYear(),
    month: new Date().getMonth() + 1,
  }));
  const [year, month] = date.split('-').map(Number);
  const monthCount = (year - today.year) * 12 + month - today.month;
  for (let step = 0; step < monthCount; step++) {
    await page.getByTestId('react-native-paper-dates-next-month').click();
  }
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-15`).click();
  await page.getByTestId('react-native-paper-dates-save').click();
}
