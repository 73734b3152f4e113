export { InsuranceScreen } from './insurance-screen';
export { PolicyScreen } from './policy-screen';
export { PlansScreen } from './staff/plans-screen';
export { PolicyQueueScreen } from './staff/queue-screen';
export { NewPolicyScreen } from './new-policy-screen';
