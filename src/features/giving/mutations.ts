import type { CallInput } from '@marhala/core/calls';
import type { OrderReference } from '@marhala/core/checkout';
import { createDonation, type DuaRequest } from '@marhala/core/giving';
import dayjs from 'dayjs';
import { callServer, SERVER_TIME, writeDocs } from '@/platform/backend';

export async function submitDonation(
  donation: Omit<CallInput<typeof createDonation>, 'utcOffsetMinutes'>,
): Promise<OrderReference> {
  await callServer(createDonation, { ...donation, utcOffsetMinutes: dayjs().utcOffset() });
  return { collection: 'donations', orderId: donation.id };
}

export function submitDua({
  id,
  ...fields
}: Pick<DuaRequest, 'id' | 'profileId' | 'recipientName' | 'intention'>): Promise<void> {
  const dua = {
    ...fields,
    donationId: null,
    status: 'submitted',
    recitedAt: null,
    createdAt: SERVER_TIME,
  };
  return writeDocs([{ path: `duaRequests/${id}`, set: dua }]);
}
