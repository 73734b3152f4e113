import type { Cause } from '@marhala/core/giving';

type SampleCause = Omit<Cause, 'id' | 'currency' | 'createdAt'>;

/** Keyed by cause id. `raisedCents` includes gifts from donors who are not seeded. */
export const SAMPLE_CAUSES = {
  'iftar-meals': {
    type: 'sedekah',
    title: 'Iftar meals in Makkah',
    description:
      'Dates, water and a hot meal for pilgrims and workers who fast on Mondays and Thursdays. RM 15 feeds one person.',
    goalCents: 4_500_000,
    raisedCents: 3_127_500,
    active: true,
  },
  'orphan-schooling': {
    type: 'sedekah',
    title: 'School supplies for orphans in Kelantan',
    description:
      'Uniforms, shoes and books for 200 children before the new school year. RM 120 equips one child.',
    goalCents: 2_400_000,
    raisedCents: 984_000,
    active: true,
  },
  'quran-copies': {
    type: 'waqaf',
    title: "Large-print Qur'ans for village mosques",
    description:
      'Copies that older eyes can read, placed in mosques and suraus across Sabah and Sarawak. RM 50 endows one copy.',
    goalCents: 5_000_000,
    raisedCents: 4_215_000,
    active: true,
  },
  wheelchairs: {
    type: 'waqaf',
    title: 'Wheelchairs for elderly pilgrims',
    description:
      "Folding wheelchairs, lent free to pilgrims who cannot walk the Tawaf and Sa'i. RM 400 endows one chair and its upkeep.",
    goalCents: 6_000_000,
    raisedCents: 1_640_000,
    active: true,
  },
  'lombok-well': {
    type: 'sabil',
    title: 'A village well in East Lombok',
    description:
      'A deep well, a solar pump and a tank for 140 families who now buy their water by the jerrycan through the dry season.',
    goalCents: 2_800_000,
    raisedCents: 1_736_000,
    active: true,
  },
  'quba-water': {
    type: 'sabil',
    title: 'Cold water on the walk to Quba',
    description:
      "Chilled water for people walking between the Prophet's Mosque and Quba Mosque. RM 20 fills a cooler for a morning.",
    goalCents: 1_200_000,
    raisedCents: 438_000,
    active: true,
  },
  'flood-relief': {
    type: 'sedekah',
    title: 'Flood relief in Terengganu',
    description: 'Food parcels and bedding for 300 families in relief centres.',
    goalCents: 3_000_000,
    raisedCents: 3_046_000,
    active: false,
  },
} satisfies Record<string, SampleCause>;
