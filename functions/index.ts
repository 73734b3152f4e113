import { createFunctions } from './src/create-functions';

// A publisher hands in its own gateway, push sender and insurer here: see docs/deploying.md.
module.exports = createFunctions({ payments: null, pushSender: null, insurer: null });
