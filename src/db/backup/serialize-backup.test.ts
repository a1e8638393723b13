import { serializeBackup } from './serialize-backup';
import { readBackupFixture } from '../../../test/support/backup-support';

/** Returns a snapshot of scheduled cards whose identifiers are as long as UUIDs. */
function buildLargeSnapshot(cardCount, cardText) {
  const backup = readBackupFixture();
  const setId = 's'.repeat(36);
  const ids = Array.from({ length: cardCount }, (_, index) => String(index).padStart(36, '0'));
  return {
    ...backup,
    studySessions: [],
    sets: [{ ...backup.sets[0], id: setId }],
    cards: ids.map((id, position) => ({ ...backup.cards[0], ...cardText, id, setId, position })),
    srsStates: ids.map((cardId) => ({ ...backup.srsStates[0], cardId, intervalDays: 1 / 144 })),
  };
}

test('fits 100,000 scheduled cards of 500 characters into 100 MB', () => {
  const snapshot = buildLargeSnapshot(100_000, { front: 'f'.repeat(100), back: 'b'.repeat(400) });

  expect(Buffer.byteLength(serializeBackup(snapshot, 0))).toBeLessThan(104_857_600);
});

test('refuses data that exceeds 100 MB only once it is encoded', () => {
  const snapshot = buildLargeSnapshot(6000, { front: '鳥'.repeat(2000), back: '鳥'.repeat(4000) });

  expect(() => serializeBackup(snapshot, 0)).toThrow('dataTooLarge');
});

test('refuses data that a restore would refuse', () => {
  const snapshot = { ...readBackupFixture(), folders: [] };

  expect(() => serializeBackup(snapshot, 0)).toThrow('danglingReference');
});
