import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { ScratchDatabases } from './scratch-databases';

const DATABASE_NAME = 'scratch.db';

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'scratch-databases');
}

export const expoScratchDatabases: ScratchDatabases = {
  async open(writeFile) {
    // Each database has a directory, because SQLite adds two files beside one in WAL mode.
    const directory = new Directory(getRootDirectory(), randomUUID());
    try {
      const file = new File(directory, DATABASE_NAME);
      file.create({ intermediates: true });
      const handle = file.open(FileMode.WriteOnly);
      await writeFile((chunk) => handle.writeBytes(chunk)).finally(() => handle.close());

      const options = { useNewConnection: true };
      const connection = await openDatabaseAsync(DATABASE_NAME, options, directory.uri);
      return {
        selectRows: (source, parameters = []) => connection.getAllAsync(source, parameters),
        close: () => connection.closeAsync().finally(() => directory.delete()),
      };
    } catch (error) {
      if (directory.exists) directory.delete();
      throw error;
    }
  },

  deleteAll() {
    const directory = getRootDirectory();
    if (directory.exists) directory.delete();
  },
};
