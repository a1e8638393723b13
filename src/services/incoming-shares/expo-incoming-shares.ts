import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { createExpoReadableFile } from '@/services/files/expo-readable-file';

import type { IncomingShare, IncomingShares, ReadShare } from './incoming-shares';
import { getIncomingUrlKind } from './incoming-url';

/** Copies `uri` over the previous incoming file, since most content URIs allow no range reads. */
async function copyToCache(uri: string): Promise<IncomingShare> {
  const directory = new Directory(Paths.cache, 'incoming');
  if (directory.exists) directory.delete();
  directory.create();
  // A copy into a directory gets the provider's display name, which a content URI does not contain.
  await new File(uri).copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`Copying uri "${uri}" produced no file`);
  return { kind: 'file', file: createExpoReadableFile(copy) };
}

async function readOpenedFile(uri: string): Promise<IncomingShare> {
  const share = await copyToCache(uri);
  // iOS delivers its own copy to this directory and never deletes it.
  const inboxDirectory = new Directory(Paths.document, 'Inbox');
  if (inboxDirectory.exists) inboxDirectory.list().forEach((entry) => entry.delete());
  return share;
}

async function readShareSheet(): Promise<IncomingShare> {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) throw new Error('The share sheet delivered no payload');
    // Resolving a `url` payload would fetch it from the network.
    const hasUrl = payloads.some(({ shareType }) => shareType === 'url');
    const resolvedPayloads = hasUrl ? [] : await getResolvedSharedPayloadsAsync();
    const fileUri = resolvedPayloads.find(({ contentUri }) => contentUri)?.contentUri;
    if (fileUri) return await copyToCache(fileUri);

    // A browser sends the address of the page along with the selected text.
    const textPayloads = payloads.filter(({ shareType }) => shareType === 'text');
    const values = (textPayloads.length > 0 ? textPayloads : payloads).map(({ value }) => value);
    return { kind: 'text', text: values.join('\n\n') };
  } finally {
    clearSharedPayloads();
  }
}

export function createExpoIncomingShares(): IncomingShares {
  let listener: ((readShare: ReadShare) => void) | null = null;
  let pendingShare: ReadShare | null = null;

  function deliverPendingShare(): void {
    if (!listener || !pendingShare) return;
    const readShare = pendingShare;
    pendingShare = null;
    listener(readShare);
  }

  function receiveUrl(url: string): void {
    const kind = getIncomingUrlKind(url);
    if (kind === null) return;
    pendingShare = kind === 'file' ? () => readOpenedFile(url) : readShareSheet;
    deliverPendingShare();
  }

  receiveUrl(getLinkingURL() ?? '');
  addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    subscribe(nextListener) {
      listener = nextListener;
      deliverPendingShare();
      return () => {
        if (listener === nextListener) listener = null;
      };
    },
  };
}
