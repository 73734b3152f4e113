export const testPayments = {};
