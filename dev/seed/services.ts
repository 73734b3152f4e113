import type { InsurancePlan } from '@marhala/core/insurance';
import { DEFAULT_CURRENCY } from '@marhala/core/money';
import { VISA_FEE_PATH, type VisaFee } from '@marhala/core/visa';
import { db } from '@marhala/functions/lib/database';

export const SAMPLE_VISA_FEE: VisaFee = { feeCents: 65_000, currency: DEFAULT_CURRENCY };

const SAMPLE_PLANS: Omit<InsurancePlan, 'currency' | 'active'>[] = [
  {
    id: 'asas',
    name: 'Asas',
    dailyRateCents: 600,
    coverCents: { medical: 100_000_00, evacuation: 100_000_00, cancellation: 0, baggage: 1_000_00 },
  },
  {
    id: 'selesa',
    name: 'Selesa',
    dailyRateCents: 950,
    coverCents: {
      medical: 300_000_00,
      evacuation: 500_000_00,
      cancellation: 10_000_00,
      baggage: 3_000_00,
    },
  },
  {
    id: 'utama',
    name: 'Utama',
    dailyRateCents: 1500,
    coverCents: {
      medical: 500_000_00,
      evacuation: 750_000_00,
      cancellation: 25_000_00,
      baggage: 5_000_00,
    },
  },
];

export async function seedServices(): Promise<void> {
  const batch = db.batch();
  batch.set(db.doc(VISA_FEE_PATH), SAMPLE_VISA_FEE);
  for (const { id, ...fields } of SAMPLE_PLANS) {
    batch.set(db.doc(`insurancePlans/${id}`), {
      ...fields,
      currency: DEFAULT_CURRENCY,
      active: true,
    });
  }
  await batch.commit();
}
