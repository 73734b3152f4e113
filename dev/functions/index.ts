import { createFunctions } from '@marhala/functions/create-functions';
import { gatewayFunctions, localGateway } from './gateway';
import { localInsurer } from './insurer';
import { localPushSender, pushFunctions } from './push-sender';

module.exports = {
  ...createFunctions({
    payments: localGateway,
    pushSender: localPushSender,
    insurer: localInsurer,
  }),
  ...gatewayFunctions,
  ...pushFunctions,
};
