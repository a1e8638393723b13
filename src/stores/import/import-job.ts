import {
  deleteStagedCards,
  insertStagedCards,
  type ResolveSetId,
  type StagedCard,
  type StagedSet,
} from '@/db/import/staged-cards';
import { publishStagedSetsInSteps } from '@/db/import/staged-sets';
import { i18n } from '@/i18n/i18n';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';
import { buildMediaFileName } from '@/lib/media/media-file-name';
import type { MediaStorage } from '@/services/media/media-storage';
import { continueCommit } from '@/stores/commit-in-steps';
import type { CoreRuntime } from '@/stores/core-runtime';

const STAGING_PROGRESS_FRACTION = 0.8;

export type ImportRuntime = Pick<
  CoreRuntime,
  'database' | 'startCommit' | 'showToast' | 'jobStore'
> & {
  services: Pick<CoreRuntime['services'], 'clock' | 'generateId' | 'logError' | 'scheduler'> & {
    mediaStorage: Pick<MediaStorage, 'writeFile' | 'deleteFile'>;
  };
};

/** Stores the parts of an import where no screen shows them. */
export type ImportWriter = {
  /** Returns a function that appends a batch of cards. A set without cards is never resolved. */
  openSet: (resolveSetId: ResolveSetId) => (cards: StagedCard[]) => void;
  /** Resolves to the stored file's name. `sourceName` must have a supported extension. */
  writeMedia: (sourceName: string, bytes: Uint8Array) => Promise<string>;
};

/** As with `commit`, `writeFailed` has shown an error toast. The caller presents the others. */
export type ImportResult<Value = void> =
  | { status: 'saved'; setIds: string[]; cardCount: number; value: Value }
  | { status: 'cancelled' | 'cardLimit' | 'writeFailed' }
  | { status: 'readFailed'; error: unknown };

type StagedImport = { sets: StagedSet[]; mediaFileNames: string[] };

class ImportWriteError extends Error {
  constructor(cause: unknown) {
    super(`Import failed to write to storage: ${cause}`);
    this.name = 'ImportWriteError';
  }
}

function createImportWriter(
  { database, services }: ImportRuntime,
  stagedImport: StagedImport,
): ImportWriter {
  return {
    openSet(resolveSetId) {
      const stagedSet = { placeholderId: services.generateId(), resolveSetId, cardCount: 0 };
      stagedImport.sets.push(stagedSet);
      return (cards) => {
        try {
          insertStagedCards(database, stagedSet, cards);
        } catch (error) {
          throw new ImportWriteError(error);
        }
        stagedSet.cardCount += cards.length;
      };
    },

    async writeMedia(sourceName, bytes) {
      const fileName = buildMediaFileName(services.generateId(), sourceName);
      stagedImport.mediaFileNames.push(fileName);
      try {
        await services.mediaStorage.writeFile(fileName, bytes);
      } catch (error) {
        throw new ImportWriteError(error);
      }
      return fileName;
    },
  };
}

async function publishImport<Value>(
  { startCommit }: ImportRuntime,
  stagedImport: StagedImport,
  value: Value,
  reportProgress: ReportProgress,
): Promise<ImportResult<Value>> {
  const stagedSets = stagedImport.sets.filter(({ cardCount }) => cardCount > 0);
  const result = await continueCommit(
    startCommit((transaction) => publishStagedSetsInSteps(transaction, stagedSets)),
    reportProgress,
  );
  if (!result.isCommitted) return { status: result.cause };
  const cardCount = stagedSets.reduce((total, stagedSet) => total + stagedSet.cardCount, 0);
  return { status: 'saved', setIds: result.value, cardCount, value };
}

/** Never rejects: the next start removes whatever this leaves. */
async function discardImport(
  { database, services }: ImportRuntime,
  { mediaFileNames }: StagedImport,
): Promise<void> {
  try {
    // Files go first, because deleting rows needs free space.
    for (const fileName of mediaFileNames) {
      await services.mediaStorage.deleteFile(fileName);
      await services.scheduler.yieldToInterface();
    }
    database.transaction(() => deleteStagedCards(database));
  } catch (error) {
    services.logError(error);
  }
}

/**
 * Runs `stageImport` under the progress dialog, then publishes what it wrote in one transaction.
 * Any other outcome leaves no card and no file. Never rejects.
 */
export async function runImportJob<Value>(
  runtime: ImportRuntime,
  title: string,
  stageImport: (writer: ImportWriter, reportProgress: ReportProgress) => Promise<Value>,
): Promise<ImportResult<Value>> {
  const jobResult = await runtime.jobStore.getState().runJob({ title }, async (reportProgress) => {
    const stagedImport: StagedImport = { sets: [], mediaFileNames: [] };
    let result: ImportResult<Value> | undefined;
    try {
      deleteStagedCards(runtime.database);
      const reportStaging = scaleProgress(reportProgress, 0, STAGING_PROGRESS_FRACTION);
      const value = await stageImport(createImportWriter(runtime, stagedImport), reportStaging);
      const reportPublishing = scaleProgress(reportProgress, STAGING_PROGRESS_FRACTION, 1);
      result = await publishImport(runtime, stagedImport, value, reportPublishing);
      return result;
    } finally {
      if (result?.status !== 'saved') await discardImport(runtime, stagedImport);
    }
  });

  if (jobResult.status === 'completed') return jobResult.value;
  if (jobResult.status === 'cancelled') return jobResult;
  const { error } = jobResult;
  runtime.services.logError(error);
  if (!(error instanceof ImportWriteError)) return { status: 'readFailed', error };
  runtime.showToast({ message: i18n.t('common.saveFailed'), tone: 'error' });
  return { status: 'writeFailed' };
}
