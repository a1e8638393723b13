export const PAYWALL_REASONS = ['general', 'cardLimit', 'review', 'brew', 'sound'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];
