import { start } from '@/start';
import { emulatorConnection } from './app/connection';
import { testIdentity } from './app/identity';
import { testPayments } from './app/payments';
import { localPush } from './app/push';

start({
  connection: emulatorConnection,
  identity: testIdentity,
  payments: testPayments,
  push: localPush,
});
