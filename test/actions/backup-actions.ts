import { pressControl, runAndSettle } from './user-actions';
import { readBackupFixture } from '../support/backup-support';

/** Fires the timer on which a task waits for its activity indicator. */
export function finishTask() {
  return runAndSettle(() => jest.advanceTimersByTime(100));
}

export async function runTask(controlName) {
  await pressControl(controlName);
  await finishTask();
}

export function pickBackupFile({ files }, content = JSON.stringify(readBackupFixture())) {
  files.setPickedFile('backup.json', content);
  return runTask(/^Restore from a file/);
}

export function storeAutomaticBackup({ backupStorage }) {
  const backup = readBackupFixture();
  return backupStorage.writeFile(
    'automatic',
    `1-${backup.createdAt}-3.json`,
    JSON.stringify(backup),
  );
}
