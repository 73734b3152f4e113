import { getButton, getVisibleText } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest(
  'prayer times, month, settings and alerts',
  async ({ page, captureScreen, selectLabel }) => {
    const openRow = (english, malay) =>
      page.getByRole('button', { name: selectLabel(english, malay) }).click();
    const goBack = () => getButton(page, selectLabel('Back', 'Kembali')).click();
    // A Friday afternoon in Ramadan.
    await page.clock.install({ time: new Date('2027-02-12T14:05:00+08:00') });
    await page.goto('/');
    await page.getByTestId('countdown').waitFor();
    await captureScreen('prayer-home');
    await page.getByTestId('countdown').click();
    await page.getByTestId('time-imsak').waitFor();
    await captureScreen('prayer');

    await openRow('Monthly timetable', 'Jadual bulanan');
    await getButton(page, selectLabel('Share this month', 'Kongsi bulan ini')).waitFor();
    await captureScreen('prayer-month');
    await goBack();

    await openRow('Prayer alerts', 'Peringatan solat');
    await page.getByRole('switch').first().waitFor();
    await captureScreen('prayer-alerts');
    await goBack();

    await openRow('Prayer settings', 'Tetapan solat');
    await getVisibleText(page, 'WLY01', { exact: true }).waitFor();
    await captureScreen('prayer-settings');
    await openRow('JAKIM zone', 'Zon JAKIM');
    await captureScreen('prayer-zone');
    await page.keyboard.press('Escape');
    await openRow('Calculation method', 'Kaedah pengiraan');
    await captureScreen('prayer-method');
    await page.getByRole('radio', { name: 'JAKIM' }).click();
    await goBack();

    await page
      .getByRole('radio', { name: selectLabel('Makkah', /^M[ae]k+ah$/), exact: true })
      .first()
      .click();
    await getButton(page, selectLabel("Use the mosque's times", 'Ikut waktu masjid')).waitFor();
    await captureScreen('prayer-makkah');
  },
);

defineScreenTest(
  'prayer times without location permission',
  async ({ page, captureScreen, selectLabel }) => {
    await page.goto('/');
    await getButton(page, selectLabel('Choose a city', 'Pilih bandar')).waitFor();
    await captureScreen('prayer-home-no-place');
    await page.goto('/prayer');
    const searchField = page.getByRole('dialog').getByRole('textbox');
    await searchField.waitFor();
    await captureScreen('prayer-picker');
    await searchField.fill('kota baru');
    await getVisibleText(page, 'Kota Bharu').waitFor();
    await captureScreen('prayer-picker-search');
    await page.keyboard.press('Escape');
    await captureScreen('prayer-no-place');
  },
  { permissions: [] },
);
