import { getButton, getVisibleText } from '../support/browser';
import { defineScreenTest } from '../support/screen-test';

const RITE_IDS = [
  'ihram',
  'tawaf',
  'sai',
  'tahallul',
  'farewell-tawaf',
  'wudu',
  'ghusl',
  'tayammum',
  'travellers-prayer',
  'visiting-madinah',
];

defineScreenTest('Rite guides', async ({ page, captureScreen, selectLabel }) => {
  await page.goto('/rites');
  await getVisibleText(page, '1. Ihram').waitFor();
  await captureScreen('rites');
  for (const riteId of RITE_IDS) {
    await page.goto(`/rites/${riteId}`);
    await page
      .getByRole('heading', { name: selectLabel('Steps', 'Langkah'), exact: true })
      .waitFor();
    await captureScreen(`rite-${riteId}`);
  }
});

defineScreenTest('Round counter', async ({ page, captureScreen, selectLabel }) => {
  const counter = getButton(page, /^\d (of|daripada) 7/);
  await page.goto('/rites/tawaf/counter');
  await counter.click({ clickCount: 2 });
  await captureScreen('counter-tawaf');
  await getButton(page, selectLabel('Duas', 'Doa')).click();
  await getVisibleText(page, /2:201/).waitFor();
  await captureScreen('counter-duas');

  await page.goto('/rites/sai/counter');
  await counter.click({ clickCount: 3 });
  await captureScreen('counter-sai');
  await counter.click({ clickCount: 4 });
  await captureScreen('counter-complete');
  await getButton(page, selectLabel('Reset', 'Set semula')).click();
  await captureScreen('counter-reset');
});
