export type NotesFailure =
  | 'pdf'
  | 'legacyWord'
  | 'legacyExcel'
  | 'legacyPowerPoint'
  | 'unsupported'
  | 'passwordProtected'
  | 'damaged'
  | 'notUtf8'
  | 'empty'
  | 'textTooLarge'
  | 'officeFileTooLarge'
  | 'officeXmlTooLarge'
  | 'pasteTooLarge'
  | 'clipboardEmpty'
  | 'storageFull'
  | 'unreadable';

/** A refused file. `failure` selects the message that the user sees. */
export class NotesFileError extends Error {
  readonly failure: NotesFailure;

  constructor(failure: NotesFailure, message: string) {
    super(message);
    this.name = 'NotesFileError';
    this.failure = failure;
  }
}
