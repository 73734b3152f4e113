import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { db } from '../lib/database';
import type { ServerModule } from '../lib/server-module';

async function deleteSubcollections(tripId: string): Promise<void> {
  const subcollections = await db.doc(`trips/${tripId}`).listCollections();
  for (const subcollection of subcollections) await db.recursiveDelete(subcollection);
}

/** The trip's tombstone stays, so that the owner's other devices learn of the removal. */
const purgeRemovedTrip = onDocumentUpdated(
  { document: 'trips/{tripId}', retry: true },
  async ({ data, params }) => {
    if (data?.after.get('removed')) await deleteSubcollections(params.tripId);
  },
);

async function deleteUserData(profileId: string): Promise<void> {
  const trips = await db.collection('trips').where('profileId', '==', profileId).select().get();
  for (const trip of trips.docs) {
    // The trip goes last: it is the only link from `profileId` to the items if this is retried.
    await deleteSubcollections(trip.id);
    await trip.ref.delete();
  }
}

export function createTripsModule(): ServerModule {
  return { handlers: [], functions: { purgeRemovedTrip }, deleteUserData };
}
