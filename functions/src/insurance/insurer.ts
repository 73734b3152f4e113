import type { InsurancePolicy } from '@marhala/core/insurance';

export interface Insurer {
  /** Resolves to the policy number. If it rejects, the paid policy stays in the staff queue. */
  issuePolicy(policy: InsurancePolicy): Promise<string>;
}
