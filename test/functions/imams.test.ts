import { addWeeks, EMPTY_ASSIGNMENT } from '@marhala/core/imams';
import { publishImamWeek } from '@marhala/core/imams/editor';
import { callAs, createUsersByRole, db } from '../support/backend';
import { listAllowedUsers } from '../support/rules';

const MOSQUE = 'masjid_nabawi';

let users;
let weekStart = '2020-01-05';

function querySunday() {
  return db
    .collection('imamSchedules')
    .where('mosque', '==', MOSQUE)
    .where('date', '==', weekStart)
    .get();
}

async function readSundayImams() {
  const { docs } = await querySunday();
  return Object.fromEntries(
    docs.map((snapshot) => [snapshot.get('prayer'), snapshot.get('imamName')]),
  );
}

function publishSunday(imamsByPrayer, user = users.staff) {
  const changes = Object.entries(imamsByPrayer).map(([prayer, imamName]) => ({
    ...EMPTY_ASSIGNMENT,
    date: weekStart,
    prayer,
    imamName,
  }));
  return callAs(user, publishImamWeek, { mosque: MOSQUE, weekStart, changes });
}

beforeAll(async () => {
  users = await createUsersByRole();
});

afterEach(async () => {
  await Promise.all((await querySunday()).docs.map(({ ref }) => ref.delete()));
  weekStart = addWeeks(weekStart, 1);
});

test('only staff publish a week', async () => {
  expect(
    await listAllowedUsers(users, (_db, user) => publishSunday({ fajr: 'Idris' }, user)),
  ).toEqual(['staff']);
});

test('a publish leaves unlisted slots unchanged', async () => {
  await publishSunday({ fajr: 'Idris', asr: 'Harun' });
  await publishSunday({ asr: 'Yunus' });
  expect(await readSundayImams()).toEqual({ fajr: 'Idris', asr: 'Yunus' });
});

test('an empty imam name deletes the slot', async () => {
  await publishSunday({ fajr: 'Idris' });
  await publishSunday({ fajr: '' });
  expect(await readSundayImams()).toEqual({});
});

test('one invalid slot prevents every write', async () => {
  await expect(publishSunday({ fajr: 'Idris', jumuah: 'Harun' })).rejects.toMatchObject({
    reason: 'invalidSlot',
  });
  expect(await readSundayImams()).toEqual({});
});

test('a publish writes one audit entry', async () => {
  await publishSunday({ fajr: 'Idris', asr: 'Harun' });
  const { docs } = await db
    .collection('auditLog')
    .where('actorId', '==', users.staff.uid)
    .where('targetId', '==', `${MOSQUE}_${weekStart}`)
    .get();
  expect(docs.map((snapshot) => snapshot.get('action'))).toEqual(['published']);
});
