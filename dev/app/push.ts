export const localPush = {};
