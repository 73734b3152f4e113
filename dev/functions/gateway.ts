export const localGateway = null;
export const gatewayFunctions = {};
