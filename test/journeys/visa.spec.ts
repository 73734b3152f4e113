import { createUser, db } from '../support/backend';
import { addDays } from '@marhala/core/time';
import { getAttachmentPath, getEarliestPassportExpiry } from '@marhala/core/visa';
import dayjs from 'dayjs';
import sharp from 'sharp';
import {
  expect,
  finishSignIn,
  getButton,
  getVisibleText,
  goOffline,
  signIn,
  test,
} from '../support/browser';
import { createImage, GPS_EXIF } from '../support/images';
import { submitTestCard } from '../support/gateway-sheet';
import { choosePhotoFile, pickMidMonthDate, saveUpcomingTrip } from '../support/visa-page';
import {
  ARRIVAL,
  createPaidVisa,
  createSubmittedVisa,
  createVisaDraft,
  decideVisa,
  REJECTION,
  VALID_PASSPORT,
} from '../support/visas';

async function openApplication(page, createApplication, options) {
  const user = await createUser();
  const applicationId = await createApplication(user, options);
  await signIn(page, user, `/visa/${applicationId}`);
  return applicationId;
}

/** Adds `image` as a draft's passport photo. Resolves to the stored JPEG's bytes. */
async function uploadPassportPhoto(page, image, options) {
  const applicationId = await openApplication(page, createVisaDraft, { passportPhoto: null });
  await getButton(page, 'Next').click();
  await choosePhotoFile(page, await image.toBuffer(), options);
  await options?.adjustCrop?.();
  await getButton(page, 'Use this photo').click();
  const photo = db.doc(getAttachmentPath(applicationId, 'passportPhoto'));
  await expect.poll(async () => (await photo.get()).exists, { timeout: 60_000 }).toBe(true);
  return Buffer.from((await photo.get()).get('jpegBase64'), 'base64');
}

/** A blue image whose left half is red. */
async function createTwoColorImage(width, height) {
  const redHalf = { create: { width: width / 2, height, channels: 3, background: '#ff0000' } };
  return sharp(
    await createImage(width, height)
      .composite([{ input: redHalf, left: 0, top: 0 }])
      .png()
      .toBuffer(),
  );
}

async function isTopRightPixelRed(jpeg) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  return data[(info.width - 1) * info.channels] > 200;
}

test('a guest applies and pays, and sees the approval by staff', async ({
  page,
  openSecondDevice,
}) => {
  test.slow();
  const pilgrim = await createUser();
  const fullName = `Suparman-${pilgrim.uid}`;
  await saveUpcomingTrip(page);
  await page.goto('/visa');
  await page.getByRole('button', { name: /^Traveller 1/ }).click();
  await finishSignIn(page, pilgrim);

  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('Passport number').fill('c 123 4567');
  await page.getByRole('button', { name: /^Nationality/ }).click();
  await page.getByLabel('Search countries').fill('indo');
  await page.getByRole('radio', { name: 'Indonesia' }).click();
  await page.getByRole('button', { name: /^Passport expiry/ }).click();
  await pickMidMonthDate(page, addDays(ARRIVAL, 240));
  for (let photoIndex = 0; photoIndex < 2; photoIndex++) {
    await getButton(page, 'Next').click();
    await choosePhotoFile(page, await createImage(900, 700).jpeg().toBuffer());
    await getButton(page, 'Use this photo').click();
  }
  await getButton(page, 'Next').click();
  await getButton(page, 'Submit application').click();
  await getButton(page, /^Pay RM\s650\.00$/).click();
  await submitTestCard(page);

  const staffPage = await openSecondDevice();
  await signIn(staffPage, await createUser('staff'), '/staff/visas');
  const queueCard = staffPage.getByRole('button', { name: new RegExp(fullName) });
  await queueCard.click();
  await expect(getVisibleText(staffPage, 'C1234567')).toBeVisible();
  await getButton(staffPage, 'Start review').click();
  await queueCard.filter({ hasText: 'In review' }).click();
  await getButton(staffPage, 'Approve').click();
  await getButton(staffPage.getByRole('dialog', { name: 'Approve' }), 'Approve').click();

  await expect(getVisibleText(page, 'Approved', { exact: true }).first()).toBeVisible();
});

test(
  'a passport that expires three months after arrival blocks Submit',
  { tag: '@check-8' },
  async ({ page }) => {
    const passport = { ...VALID_PASSPORT, passportExpiry: addDays(ARRIVAL, 91) };
    const applicationId = await openApplication(page, createVisaDraft, { passport });
    for (let step = 0; step < 3; step++) await getButton(page, 'Next').click();
    await getButton(page, 'Submit application').click();

    const earliestExpiry = dayjs(getEarliestPassportExpiry(ARRIVAL)).format('D MMMM YYYY');
    await expect(
      getVisibleText(page, `six months after arrival: until ${earliestExpiry} or later`),
    ).toBeVisible();
    expect((await db.doc(`visaApplications/${applicationId}`).get()).get('status')).toBe('draft');
  },
);

test('an edit made offline is reported as unsaved until the connection returns', async ({
  page,
}) => {
  await openApplication(page, createVisaDraft);
  await page.getByLabel('Passport number').waitFor();
  await goOffline(page);
  await page.getByLabel('Passport number').fill('K7654321');
  await expect(getVisibleText(page, 'Not saved yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Passport number')).toHaveValue('K7654321');
});

test("passport data never reaches the device's storage", async ({ page }) => {
  await openApplication(page, createVisaDraft);
  for (let step = 0; step < 3; step++) await getButton(page, 'Next').click();
  await expect(page.getByRole('img', { name: 'Portrait' })).toBeAttached();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  const jpegBase64Prefix = '/9j/';
  expect(storedText).not.toContain(VALID_PASSPORT.passportNo);
  expect(storedText).not.toContain(jpegBase64Prefix);
});

test('a large PNG is stored as a page-shaped JPEG within the size limit', async ({ page }) => {
  const image = createImage(2400, 2400, { noisy: true }).png();
  const jpeg = await uploadPassportPhoto(page, image, { mimeType: 'image/png' });
  const { format, width, height } = await sharp(jpeg).metadata();
  expect(format).toBe('jpeg');
  expect(width / height).toBeCloseTo(125 / 88, 2);
  expect(jpeg.length).toBeLessThanOrEqual(700_002);
});

test('a photo with a rotation tag is stored upright', async ({ page }) => {
  // Orientation 6 displays the stored left half at the top.
  const image = (await createTwoColorImage(900, 1400)).withMetadata({ orientation: 6 }).jpeg();
  expect(await isTopRightPixelRed(await uploadPassportPhoto(page, image))).toBe(true);
});

test("a photo's location data is removed", async ({ page }) => {
  const jpeg = await uploadPassportPhoto(page, createImage(900, 700).withExif(GPS_EXIF).jpeg());
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
});

test('zooming and dragging select the stored region', async ({ page }) => {
  async function adjustCrop() {
    for (let step = 0; step < 6; step++) await getButton(page, 'Zoom in').click();
    const { x, y, width } = await page.getByRole('img', { name: /will be sent/ }).boundingBox();
    await page.mouse.move(x + 5, y + 50);
    await page.mouse.down();
    await page.mouse.move(x + width - 5, y + 50, { steps: 4 });
    await page.mouse.up();
  }
  const image = (await createTwoColorImage(2400, 1700)).jpeg();
  expect(await isTopRightPixelRed(await uploadPassportPhoto(page, image, { adjustCrop }))).toBe(
    true,
  );
});

test('a photo under 600 x 600 is refused with its size', async ({ page }) => {
  await openApplication(page, createVisaDraft);
  await getButton(page, 'Next').click();
  await choosePhotoFile(page, await createImage(800, 599).jpeg().toBuffer());
  await expect(getVisibleText(page, 'This photo is 800 × 599 pixels')).toBeVisible();
});

test('an undecodable file is refused for its format', async ({ page }) => {
  await openApplication(page, createVisaDraft);
  await getButton(page, 'Next').click();
  await choosePhotoFile(page, Buffer.from('ftypheic'), { mimeType: 'image/heic' });
  await expect(getVisibleText(page, /format that this device can't read/)).toBeVisible();
});

test('a rejection shows its reason and copies into a new draft', async ({ page }) => {
  const applicationId = await openApplication(page, createPaidVisa);
  await decideVisa(await createUser('staff'), applicationId, REJECTION);
  await expect(getVisibleText(page, REJECTION.reason)).toBeVisible();
  await getButton(page, 'Copy into a new draft').click();
  await expect(page.getByRole('textbox', { name: 'Passport number' })).toHaveValue(
    VALID_PASSPORT.passportNo,
  );
});

test('Home links to an unpaid visa fee', async ({ page }) => {
  await openApplication(page, createSubmittedVisa);
  await page.goto('/');
  await page.getByRole('button', { name: /^Visa fee due/ }).click();
  await expect(getButton(page, /^Pay RM/)).toBeEnabled();
});

test("the checklist flags an application whose dates differ from the trip's", async ({ page }) => {
  const tripId = await saveUpcomingTrip(page);
  await openApplication(page, createPaidVisa, {
    fields: { tripId, arrival: addDays(ARRIVAL, -2) },
  });
  await page.goto('/trip');
  await expect(getVisibleText(page, /^Applied for other dates/)).toBeVisible();
});

test('without a trip, the visa screen offers to plan one', async ({ page }) => {
  await page.goto('/visa');
  await getButton(page, 'Plan a trip').click();
  await expect(page).toHaveURL(/\/trip\/new/);
});
