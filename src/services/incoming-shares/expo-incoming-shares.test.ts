import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { createExpoIncomingShares } from './expo-incoming-shares';

const { setImmediate: flushPromises } = jest.requireActual('node:timers/promises');

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    entries = [];
    create() {}
    list() {
      return this.entries;
    }
  },
  File: class {
    name = 'Heart.docx';
    constructor(uri) {
      this.size = uri.includes('pipe') ? 0 : 3;
    }
    async bytes() {
      return Uint8Array.of(1, 2, 3);
    }
    async copy(directory) {
      directory.entries.push(this);
    }
    write(bytes) {
      this.size = bytes.length;
    }
  },
}));

const SHARE_URL = 'nuthatch://expo-sharing';
const TEXT_PAYLOAD = { shareType: 'text', value: 'nido – nest', contentUri: null };

function setPayloads(payloads) {
  getSharedPayloads.mockReturnValue(payloads);
  getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);
}

async function subscribeAfterLaunch(launchUrl) {
  if (Platform.OS === 'ios') getLinkingURL.mockReturnValue(launchUrl);
  else getInitialURL.mockResolvedValue(launchUrl);
  const incomingShares = createExpoIncomingShares();
  const listener = jest.fn();
  incomingShares.subscribe(listener);
  await flushPromises();
  return { incomingShares, listener };
}

async function readLaunchShare(launchUrl) {
  const { listener } = await subscribeAfterLaunch(launchUrl);
  const [readShare] = listener.mock.lastCall;
  return readShare();
}

beforeEach(jest.clearAllMocks);

test('reads the text that launched the app', async () => {
  setPayloads([TEXT_PAYLOAD]);

  expect(await readLaunchShare(SHARE_URL)).toEqual({ kind: 'text', text: 'nido – nest' });
});

test('clears the payloads that it has read', async () => {
  setPayloads([TEXT_PAYLOAD]);

  await readLaunchShare(SHARE_URL);

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

test('never resolves a web address', async () => {
  setPayloads([{ shareType: 'url', value: 'https://example.test' }, TEXT_PAYLOAD]);

  await readLaunchShare(SHARE_URL);

  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('reads a shared file', async () => {
  setPayloads([{ shareType: 'file', value: 'content://mail/7', contentUri: 'file:///cache/7' }]);

  expect(await readLaunchShare(SHARE_URL)).toMatchObject({ file: { name: 'Heart.docx' } });
});

test('reads an opened file', async () => {
  expect(await readLaunchShare('content://mail/7')).toMatchObject({ file: { name: 'Heart.docx' } });
});

test('reads a file that its provider streams through a pipe', async () => {
  expect(await readLaunchShare('content://pipe/7')).toMatchObject({ file: { sizeBytes: 3 } });
});

test('rejects a share without payloads', async () => {
  setPayloads([]);

  await expect(readLaunchShare(SHARE_URL)).rejects.toThrow('no payload');
});

test('delivers a share that arrives while the app runs', async () => {
  const { listener } = await subscribeAfterLaunch(null);
  const [, emitUrl] = addEventListener.mock.lastCall;

  emitUrl({ url: SHARE_URL });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers an opened file only once', async () => {
  const { incomingShares, listener } = await subscribeAfterLaunch('content://mail/7');

  incomingShares.subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a deep link', async () => {
  const { listener } = await subscribeAfterLaunch('nuthatch://library');

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a second share that arrives without an event', async () => {
  setPayloads([]);
  const { incomingShares, listener } = await subscribeAfterLaunch(SHARE_URL);
  setPayloads([TEXT_PAYLOAD]);

  incomingShares.subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(2);
});
