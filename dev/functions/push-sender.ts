export const localPushSender = null;
export const pushFunctions = {};
