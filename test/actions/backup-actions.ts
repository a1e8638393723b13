import { pressControl } from './user-actions';
import { readBackupFixture } from '../support/backup-support';

export function pickBackupFile({ files }, content = JSON.stringify(readBackupFixture())) {
  files.setPickedFile('backup.json', content);
  return pressControl(/^Restore from a file/);
}
