import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { completeCopy } from '@/services/files/complete-copy';
import { createExpoReadableFile } from '@/services/files/expo-readable-file';

import type { IncomingShare, IncomingShares, ReadShare } from './incoming-shares';
import { getIncomingUrlKind } from './incoming-url';

/** Copies `uri` over the previous incoming file, since most content URIs allow no range reads. */
async function copyToCache(uri: string): Promise<IncomingShare> {
  const source = new File(uri);
  const directory = new Directory(Paths.cache, 'incoming');
  if (directory.exists) directory.delete();
  directory.create();
  // A copy into a directory gets the provider's display name, which a content URI does not contain.
  await source.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`Copying uri "${uri}" produced no file`);
  await completeCopy(source, copy);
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

/** Reads the URL as the router does. On Android only `getInitialURL` sees a rewritten share intent. */
async function getLaunchUrl(): Promise<string> {
  return (Platform.OS === 'ios' ? getLinkingURL() : await getInitialURL()) ?? '';
}

export function createExpoIncomingShares(): IncomingShares {
  const receivedUrls = new Set<string>();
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
    receivedUrls.add(url);
    pendingShare = kind === 'file' ? () => readOpenedFile(url) : readShareSheet;
    deliverPendingShare();
  }

  /** Runs per subscriber: Android can start a new activity in a living process, without an event. */
  async function receiveLaunchUrl(): Promise<void> {
    const url = await getLaunchUrl();
    const hasUnreadPayload =
      getIncomingUrlKind(url) === 'shareSheet' && getSharedPayloads().length > 0;
    if (hasUnreadPayload || !receivedUrls.has(url)) receiveUrl(url);
  }

  addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    subscribe(nextListener) {
      listener = nextListener;
      if (pendingShare) deliverPendingShare();
      else void receiveLaunchUrl();
      return () => {
        if (listener === nextListener) listener = null;
      };
    },
  };
}
