export const localInsurer = null;
