import { changePolicyStatus, createPolicy, saveInsurancePlan } from '@marhala/core/insurance';
import { addDays } from '@marhala/core/time';
import { callAs, createUniqueId, createUsersByRole, db } from '../support/backend';
import {
  buildPolicyInput,
  createActivePolicy,
  createUnissuedPolicy,
  createUnpaidPolicy,
} from '../support/insurance';
import { declineOrder, payOrder, sendPaymentNotice } from '../support/payments';
import { listAllowedUsers } from '../support/rules';
import { ARRIVAL } from '../support/visas';

let users, owner, staff;
beforeAll(async () => {
  users = await createUsersByRole();
  ({ owner, staff } = users);
});

const readPolicy = async (id) => (await db.doc(`insurancePolicies/${id}`).get()).data();

const buildHiddenPlan = () => ({
  id: createUniqueId('plan'),
  name: 'Hidden',
  dailyRateCents: 950,
  coverCents: { medical: 100_000, evacuation: 0, cancellation: 0, baggage: 0 },
  active: false,
});

describe('createPolicy', () => {
  test('any signed-in user may call it', async () => {
    const allowedUsers = await listAllowedUsers(users, (_db, user) => createUnpaidPolicy(user));
    expect(allowedUsers).toEqual(['owner', 'otherUser', 'guide', 'staff']);
  });

  test('prices each traveller for each day, both end dates included', async () => {
    const { orderId } = await createUnpaidPolicy(owner);
    expect(await readPolicy(orderId)).toMatchObject({
      premiumCents: 950 * 10 * 2,
      status: 'pending',
      policyNo: null,
    });
  });

  test.each([
    ['priceChanged', { expectedPremiumCents: 100 }],
    ['planUnavailable', { planCode: 'missing' }],
    ['startsInPast', { period: { startDate: '2020-01-01', endDate: '2020-01-10' } }],
    ['endsBeforeStart', { period: { startDate: ARRIVAL, endDate: addDays(ARRIVAL, -1) } }],
    ['periodTooLong', { period: { startDate: ARRIVAL, endDate: addDays(ARRIVAL, 120) } }],
    ['required', { travellerNames: ['Siti', ' '] }],
  ])('refuses with %s', async (reason, overrides) => {
    await expect(createUnpaidPolicy(owner, overrides)).rejects.toMatchObject({ reason });
  });

  test('refuses a hidden plan', async () => {
    const plan = buildHiddenPlan();
    await callAs(staff, saveInsurancePlan, plan);
    await expect(createUnpaidPolicy(owner, { planCode: plan.id })).rejects.toMatchObject({
      reason: 'planUnavailable',
    });
  });

  test('a repeated call keeps an active policy active', async () => {
    const id = await createActivePolicy(owner);
    await callAs(owner, createPolicy, buildPolicyInput({ id }));
    expect((await readPolicy(id)).status).toBe('active');
  });
});

describe('paying the premium', () => {
  test("activates the policy with the insurer's number", async () => {
    expect(await readPolicy(await createActivePolicy(owner))).toMatchObject({
      status: 'active',
      policyNo: expect.stringMatching(/^TEST-\d{8}$/),
    });
  });

  test('a declined payment fails the policy', async () => {
    const order = await createUnpaidPolicy(owner);
    await declineOrder(owner, order);
    expect(await readPolicy(order.orderId)).toMatchObject({ status: 'failed', policyNo: null });
  });

  test('a retry after a decline activates the policy', async () => {
    const order = await createUnpaidPolicy(owner);
    await declineOrder(owner, order);
    await payOrder(owner, order);
    expect((await readPolicy(order.orderId)).status).toBe('active');
  });

  test('a refund ends the cover', async () => {
    const id = await createActivePolicy(owner);
    await sendPaymentNotice((await readPolicy(id)).paymentId, 'refunded');
    expect((await readPolicy(id)).status).toBe('failed');
  });
});

describe('changePolicyStatus', () => {
  test('only staff may call it', async () => {
    const input = {
      policyId: await createUnissuedPolicy(owner),
      status: 'active',
      policyNo: 'P-1',
    };
    const issuePolicy = (_db, user) => callAs(user, changePolicyStatus, input);
    expect(await listAllowedUsers(users, issuePolicy)).toEqual(['staff']);
  });

  test('failing a paid policy queues its refund', async () => {
    const policyId = await createUnissuedPolicy(owner);
    await callAs(staff, changePolicyStatus, { policyId, status: 'failed', reason: 'Age limit' });
    expect(await readPolicy(policyId)).toMatchObject({
      status: 'failed',
      paymentStatus: 'refund_due',
    });
  });

  test('refuses to activate an unpaid policy', async () => {
    const { orderId: policyId } = await createUnpaidPolicy(owner);
    const activation = callAs(staff, changePolicyStatus, {
      policyId,
      status: 'active',
      policyNo: 'P-1',
    });
    await expect(activation).rejects.toMatchObject({ reason: 'invalidStatusChange' });
  });
});

test('only staff may save a plan', async () => {
  const savePlan = (_db, user) => callAs(user, saveInsurancePlan, buildHiddenPlan());
  expect(await listAllowedUsers(users, savePlan)).toEqual(['staff']);
});
