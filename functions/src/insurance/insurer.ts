export type Insurer = object;
