import { MAX_NOTES_BYTES } from '../limits';

type DecodeResult = { status: 'ok'; text: string } | { status: 'tooLarge' | 'binary' | 'notUtf8' };

/** UTF-16 text has single NUL bytes; runs of three occur in images, archives and documents. */
function hasNulRun(bytes: Uint8Array): boolean {
  for (let index = bytes.indexOf(0); index !== -1; index = bytes.indexOf(0, index + 1)) {
    if (bytes[index + 1] === 0 && bytes[index + 2] === 0) return true;
  }
  return false;
}

/** A PDF file can be free of NUL bytes. */
function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';
}

/** Decodes `bytes` as UTF-8 without a BOM. Any other `status` than `ok` names the cause. */
export function decodeNotesFile(bytes: Uint8Array): DecodeResult {
  if (bytes.length > MAX_NOTES_BYTES) return { status: 'tooLarge' };
  if (isPdf(bytes) || hasNulRun(bytes)) return { status: 'binary' };
  if (bytes.includes(0)) return { status: 'notUtf8' };
  try {
    return { status: 'ok', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { status: 'notUtf8' };
  }
}
