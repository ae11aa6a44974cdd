import type { Instant } from '~/domain/dates';

export const PLANS = ['free', 'pro', 'max'] as const;
export type Plan = (typeof PLANS)[number];

/** The last known state of the server's account. */
export interface Account {
  id: string;
  email: string | null;
  plan: Plan;
  planExpiresAt: Instant | null;
  /** The end of the Pro time earned by referrals. */
  proUntil: Instant | null;
  inviteCode: string | null;
  inviteUrl: string | null;
  creditedReferralCount: number;
  canClaimReferral: boolean;
  createdAt: Instant;
}
