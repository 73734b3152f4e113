type Kind = 'offline' | 'unreachable' | 'denied' | 'invalid' | 'refused';

const KIND_BY_CODE: Record<string, Kind | undefined> = {
  'permission-denied': 'denied',
  unauthenticated: 'denied',
  'invalid-argument': 'invalid',
  'failed-precondition': 'refused',
};

export class BackendError extends Error {
  readonly kind: Kind;
  /** The server's code for why it refused. */
  readonly reason?: string;

  constructor(kind: Kind, reason?: string, cause?: unknown) {
    super(reason ?? kind, { cause });
    this.kind = kind;
    this.reason = reason;
  }

  static from(error: unknown): BackendError {
    if (error instanceof BackendError) return error;
    const { code, details } = error as { code?: unknown; details?: { reason?: string } };
    const kind = KIND_BY_CODE[String(code).replace('functions/', '')] ?? 'unreachable';
    return new BackendError(kind, details?.reason, error);
  }
}
