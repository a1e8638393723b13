import { getIncomingUrlKind } from '@/services/incoming-shares/incoming-url';

/** Routes shared text and opened files to Import, which reads them from `IncomingShares`. */
export function redirectSystemPath({ path }: { path: string }): string {
  return getIncomingUrlKind(path) === null ? path : '/import';
}
