const PAYWALL_REASONS = ['general', 'cardLimit', 'review', 'brew', 'sound'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** Returns `general` for an absent or unknown route `parameter`. */
export function parsePaywallReason(parameter: unknown): PaywallReason {
  return PAYWALL_REASONS.find((reason) => reason === parameter) ?? 'general';
}
