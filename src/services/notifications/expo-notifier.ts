import type { Notifier } from './notifier';

// SKELETON
export function createExpoNotifier(): Notifier {
  throw new Error('SKELETON');
}
