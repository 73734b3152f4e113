import type { Profile } from '@marhala/core/account';
import type { Access, Call, CallOutput } from '@marhala/core/calls';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

type Caller<Who extends Access> = Who extends 'guest'
  ? Profile | null
  : Who extends 'token'
    ? { id: string }
    : Profile;

interface Request<C extends Call> {
  input: z.output<C['input']>;
  caller: Caller<C['access']>;
  now: number;
}

export interface Handler {
  call: Call;
  run(request: Request<Call>): Promise<unknown>;
}

/** Answers a call. By the time `run` starts, the caller's role and the input have been checked. */
export function handle<C extends Call>(
  call: C,
  run: (request: Request<C>) => Promise<CallOutput<C>>,
): Handler {
  return { call, run: run as Handler['run'] };
}

/** A well-formed call that the product's rules turn down. The app words the reason. */
export function refusal(reason: string): HttpsError {
  return new HttpsError('failed-precondition', reason, { reason });
}

export function denial(): HttpsError {
  return new HttpsError('permission-denied', 'This account may not do that.');
}
