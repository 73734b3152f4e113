import type { z, ZodTypeAny } from 'zod';

/** Who may make a call. `token` is a sign-in that has no Profile yet, or no longer has one. */
export type Access = 'guest' | 'token' | 'user' | 'mutawwif' | 'staff';

/** The contract of one server call, shared by the app and the functions. */
export interface Call<
  Schema extends ZodTypeAny = ZodTypeAny,
  Output = unknown,
  Who extends Access = Access,
> {
  name: string;
  access: Who;
  input: Schema;
  /** Never set: it only carries the type of the reply. */
  reply?: () => Output;
}

export type CallInput<C extends Call> = z.input<C['input']>;
export type CallOutput<C extends Call> = ReturnType<NonNullable<C['reply']>>;

export interface CallRequest {
  name: string;
  input: unknown;
}

/** Curried so that the reply's type can be named while the rest is inferred. */
export function defineCall<Output = void>() {
  return <Schema extends ZodTypeAny, Who extends Access>(
    name: string,
    access: Who,
    input: Schema,
  ): Call<Schema, Output, Who> => ({ name, access, input });
}
