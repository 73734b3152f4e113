export { PushOptIn, PushSwitchRow } from './push-switch-row';
export { usePushDelivery } from './use-push-delivery';
