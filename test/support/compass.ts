import { expect } from './browser';

/** Sends the orientation event of a phone that faces `degrees`, until the compass is showing. */
export async function setHeading(page, degrees) {
  await expect(async () => {
    await page.evaluate((alpha) => {
      dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha }));
    }, 360 - degrees);
    await expect(page.getByRole('img', { name: /^(Qibla needle|Jarum kiblat)$/ })).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
}
