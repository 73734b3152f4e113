import { getButton } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';
import {
  getItemCard,
  getSheet,
  openDay,
  openNewPlan,
  openSavedPlans,
  pickDates,
} from '../support/trip-page';
import { createPlan } from '../support/saved-plan';

const closeSheet = (page) => getButton(getSheet(page), /^(Close|Tutup)$/).click();

defineScreenTest('planning a trip', async ({ page, captureScreen, selectLabel }) => {
  await page.clock.setSystemTime('2027-02-01T09:00+03:00');
  await page.goto('/trip');
  const planButton = getButton(page, selectLabel('Plan a trip', 'Rancang perjalanan'));
  await planButton.waitFor();
  await captureScreen('trip-welcome');
  await planButton.click();
  await getButton(page, selectLabel(/^Arrival and departure/, /^Tarikh tiba/)).click();
  await pickDates(page, '2027-02-15', '2027-02-24');
  await captureScreen('trip-form');
  await getButton(page, selectLabel('Create my plan', 'Sediakan jadual saya')).click();
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('trip-overview');
  await getButton(page, selectLabel('Add flight details', 'Isi butiran penerbangan')).click();
  await getButton(page, selectLabel(/^Landing time/, /^Waktu mendarat/)).waitFor();
  await captureScreen('trip-flights');
  await page.getByRole('radio', { name: selectLabel(/^Relaxed/, /^Santai/) }).click();
  await getButton(page, selectLabel('Preview changes', 'Semak perubahan')).click();
  await getSheet(page).waitFor();
  await captureScreen('trip-preview');
});

defineScreenTest('the days of a trip under way', async ({ page, captureScreen, selectLabel }) => {
  await page.clock.setSystemTime('2027-01-13T08:15+03:00');
  await openSavedPlans(page, [
    createPlan(),
    createPlan({ arrival: '2025-11-03', firstCity: 'mecca' }),
    createPlan({ arrival: '2027-12-20', medinaNights: 0 }),
  ]);
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('trip-today');
  await openDay(page, 5);
  await captureScreen('trip-umrah-day');
  await openDay(page, 7);
  await captureScreen('trip-mecca-day');
  await page.getByRole('tab', { name: selectLabel('Home', 'Utama') }).click();
  await getButton(page, selectLabel(/^Your Umrah/, /^Umrah anda/)).waitFor();
  await captureScreen('trip-home-card');
  await page.goto('/trips');
  await getButton(page, selectLabel('Plan another trip', 'Rancang perjalanan lain')).waitFor();
  await captureScreen('trip-list');
});

defineScreenTest('editing a plan', async ({ page, captureScreen, selectLabel }) => {
  await page.clock.setSystemTime('2027-01-01T09:00+03:00');
  const { items } = await openNewPlan(page);
  await openDay(page, items.find((item) => item.placeId === 'quba').day);
  await getItemCard(page, 'Masjid Quba').click();
  await captureScreen('trip-place');
  for (const [name, label] of [
    ['edit', selectLabel('Edit', 'Sunting')],
    ['move', selectLabel('Move', 'Pindah')],
    ['swap', selectLabel('Swap', 'Tukar')],
    ['pin', selectLabel('Pin', 'Semat')],
  ]) {
    await getButton(page, label).click();
    await captureScreen(`trip-${name}`);
    await closeSheet(page);
  }
  await closeSheet(page);
  for (const [name, label] of [
    ['add', selectLabel('Add', 'Tambah')],
    ['share', selectLabel('Share', 'Kongsi')],
  ]) {
    await getButton(page, label).click();
    await captureScreen(`trip-${name}`);
    await closeSheet(page);
  }
  await getButton(page, selectLabel('Reorder', 'Susun')).click();
  await page.getByTestId('drag-handle').first().waitFor();
  await captureScreen('trip-reorder');
});
