import { z } from 'zod';
import { defineCall, documentId, optionalText, requiredText } from '../calls';
import { MOSQUES } from '../mosques';
import { CROWD_LEVELS, SEVERITIES, UPDATE_KINDS } from './update';

export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 1000;

export const updateContentSchema = z
  .object({
    mosque: z.enum(MOSQUES),
    kind: z.enum(UPDATE_KINDS),
    crowdLevel: z.enum(CROWD_LEVELS).nullable(),
    severity: z.enum(SEVERITIES),
    title: requiredText(MAX_TITLE_LENGTH),
    body: optionalText(MAX_BODY_LENGTH),
  })
  .refine(({ kind, crowdLevel }) => kind !== 'crowd' || crowdLevel !== null, {
    path: ['crowdLevel'],
    message: 'required',
  })
  .transform((content) => (content.kind === 'crowd' ? content : { ...content, crowdLevel: null }));

export interface SaveUpdateResult {
  /** `unavailable` means that a push was due but the server has no push sender. */
  pushStatus: 'notRequired' | 'queued' | 'unavailable';
}

const saveUpdateInput = z.object({ updateId: documentId, content: updateContentSchema });

/** Idempotent on the client-generated `updateId`, so a retry after a timeout publishes once. */
export const publishUpdate = defineCall<SaveUpdateResult>()(
  'publishUpdate',
  'staff',
  saveUpdateInput,
);

/** Refuses with `withdrawn` if the update no longer exists. */
export const correctUpdate = defineCall<SaveUpdateResult>()(
  'correctUpdate',
  'staff',
  saveUpdateInput,
);

export const withdrawUpdate = defineCall()(
  'withdrawUpdate',
  'staff',
  z.object({ updateId: documentId }),
);
