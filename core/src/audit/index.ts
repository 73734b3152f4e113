/** `auditLog/{id}`. It holds no user's text, so deleting an account only has to clear ids. */
export interface AuditEntry {
  id: string;
  actorId: string | null;
  actorName: string | null;
  /** The collection and id of what was changed. */
  collection: string;
  targetId: string | null;
  action: 'created' | 'edited' | 'published' | 'withdrawn' | 'status';
  /** For a change of status or role, what it was and became. */
  from: string | null;
  to: string | null;
  at: number;
}
