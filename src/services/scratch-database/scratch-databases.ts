export type ScratchConnection = {
  selectRows: <Row>(source: string, parameters?: (string | number)[]) => Promise<Row[]>;
  /** Also deletes the file. */
  close: () => Promise<void>;
};

/** Temporary SQLite files that other programs wrote, such as the collection of an Anki package. */
export type ScratchDatabases = {
  /** Creates a file of the chunks that `writeFile` appends, and opens it. A failure leaves none. */
  open: (
    writeFile: (appendChunk: (chunk: Uint8Array) => void) => Promise<void>,
  ) => Promise<ScratchConnection>;
  /** Deletes the files that a killed process left. */
  deleteAll: () => void;
};
