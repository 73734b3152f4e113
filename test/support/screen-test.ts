import AxeBuilder from '@axe-core/playwright';
import { fromRoot } from '../../scripts/lib/paths';
import { expect, inKualaLumpur, test } from './browser';

// The narrow window is tall, so that what is below the fold gets checked and pictured too.
const VIEWPORTS = [
  { width: 320, height: 1500, audited: true },
  { width: 390, height: 844 },
];

/** Runs in the page: the words that stick out of the window, outside any sideways scroller. */
function findOverflow() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input, textarea')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const outside = width > 0 && (left < -1 || right > innerWidth + 1);
      return (
        outside &&
        !element.closest('[aria-hidden="true"]') &&
        !scrollsSideways(element.parentElement)
      );
    })
    .map((element) => element.textContent || element.ariaLabel);
}

async function findAxeViolations(page, colorScheme) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // The themes differ only in colour, so the other rules run once, in the dark theme.
  if (colorScheme === 'light') axe.withRules('color-contrast');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

async function captureAndAudit(page, name, language) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Memuatkan)$/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  for (const { width, height, audited } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light']) {
      const variant = `${name}.${language}.${width}.${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise((resolve) =>
            requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
          ),
      );
      // A change of width remounts the Qur'an reader's list under its static cover.
      await expect(page.getByTestId(/^cover-/)).toHaveCount(0);
      await page.screenshot({ path: fromRoot('build/screens', `${variant}.png`) });
      expect.soft(await page.evaluate(findOverflow), `${variant} overflows`).toEqual([]);
      if (audited)
        expect.soft(await findAxeViolations(page, colorScheme), `${variant} fails axe`).toEqual([]);
    }
  }
}

/**
 * Defines a test that visits screens in English and in Malay. Each `captureScreen(name)` saves the screen to
 * build/screens/ in both themes and widths, and checks it. `selectLabel(english, malay)` picks a label.
 */
export function defineScreenTest(title, steps, options = {}) {
  for (const [language, locale] of [
    ['en', 'en-GB'],
    ['ms', 'ms-MY'],
  ]) {
    test.describe(() => {
      test.use({ ...inKualaLumpur, locale, ...options });
      test(`${title}, in ${language}`, { tag: '@screens' }, async ({ page }) => {
        test.setTimeout(600_000);
        const selectLabel = (english, malay) => (language === 'en' ? english : malay);
        await steps({
          page,
          selectLabel,
          captureScreen: (name) => captureAndAudit(page, name, language),
        });
      });
    });
  }
}
