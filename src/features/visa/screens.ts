export { VisaApplicationScreen } from './application-screen';
export { VisaFeeScreen } from './staff/fee-screen';
export { VisaQueueScreen } from './staff/queue-screen';
export { VisaScreen } from './visa-screen';
