import { VISA_FEE_PATH } from '@marhala/core/visa';
import { createUsersByRole } from '../support/backend';
import { createUnpaidPolicy } from '../support/insurance';
import { listAllowedUsers } from '../support/rules';

const PRICE_PATHS = ['insurancePlans/asas', VISA_FEE_PATH];

let users, policyPath;
beforeAll(async () => {
  users = await createUsersByRole();
  policyPath = `insurancePolicies/${(await createUnpaidPolicy(users.owner)).orderId}`;
});

test('the owner and staff read a policy', async () => {
  expect(await listAllowedUsers(users, (db) => db.doc(policyPath).get())).toEqual([
    'owner',
    'staff',
  ]);
});

test('no client activates a policy', async () => {
  const activatePolicy = (db) => db.doc(policyPath).update({ status: 'active' });
  expect(await listAllowedUsers(users, activatePolicy)).toEqual([]);
});

test.each(PRICE_PATHS)('everyone reads %s', async (path) => {
  expect(await listAllowedUsers(users, (db) => db.doc(path).get())).toEqual(Object.keys(users));
});

test.each(PRICE_PATHS)('no client writes %s', async (path) => {
  expect(await listAllowedUsers(users, (db) => db.doc(path).update({ currency: 'IDR' }))).toEqual(
    [],
  );
});
