/** Marks the tokens that the dev app issues and the dev push sender accepts. */
export const LOCAL_TOKEN_PREFIX = 'local-';
