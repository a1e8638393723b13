import { ArchiveError } from '@/lib/files/zip-directory';

export type AnkiFailure =
  'damaged' | 'encrypted' | 'tooLarge' | 'tooManyCards' | 'newerVersion' | 'noCards' | 'noSpace';

export class AnkiError extends Error {
  readonly failure: AnkiFailure;

  constructor(failure: AnkiFailure, detail: string) {
    super(`Anki package cannot be imported: ${detail}`);
    this.name = 'AnkiError';
    this.failure = failure;
  }
}

/** Any other error comes from a decoder or from SQLite, which have met invalid data. */
export function getAnkiFailure(error: unknown): AnkiFailure {
  return error instanceof AnkiError || error instanceof ArchiveError ? error.failure : 'damaged';
}
