import { Parser } from 'htmlparser2';

import { NotesFileError } from '@/lib/import/read-notes-error';
import type { ReportProgress } from '@/lib/jobs/report-progress';

import { MAX_XML_DEPTH } from './office-limits';

const SLICE_BYTES = 32 * 1024;

export type XmlElement = {
  /** The name without its namespace prefix. Attribute names keep theirs. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The text directly inside the element. */
  text: string;
};

/**
 * Calls `onElement` with each outermost element that has one of `names`, so that a large part is
 * never held as one tree. Omits `Fallback` elements, which repeat content for older programs.
 */
export async function streamXmlElements(
  bytes: Uint8Array,
  names: readonly string[],
  onElement: (element: XmlElement) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  const openElements: XmlElement[] = [];
  let depth = 0;

  function openElement(qualifiedName: string, attributes: XmlElement['attributes']): void {
    depth += 1;
    if (depth > MAX_XML_DEPTH) throw new NotesFileError('damaged', 'depth exceeds MAX_XML_DEPTH');
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (openElements.length > 0 || name === 'Fallback' || names.includes(name)) {
      openElements.push({ name, attributes, children: [], text: '' });
    }
  }

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  function closeElement(): void {
    depth -= 1;
    const element = openElements.pop();
    if (!element || element.name === 'Fallback') return;
    const parent = openElements.at(-1);
    if (parent) parent.children.push(element);
    else onElement(element);
  }

  const parser = new Parser(
    { onopentag: openElement, ontext: appendText, onclosetag: closeElement },
    { xmlMode: true },
  );
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    await reportProgress(offset / bytes.length);
    parser.write(decoder.decode(bytes.subarray(offset, offset + SLICE_BYTES), { stream: true }));
  }
  if (depth > 0) throw new NotesFileError('damaged', `the XML ends at depth ${depth}`);
}

/** Follows `path` from `element` through the first child with each name. */
export function findChild(
  element: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
}

/** Returns the outermost descendants of `element` that have one of `names`, in document order. */
export function findDescendants(element: XmlElement, ...names: string[]): XmlElement[] {
  return element.children.flatMap((child) =>
    names.includes(child.name) ? child : findDescendants(child, ...names),
  );
}

/** Returns `undefined` when `value` is absent or does not start with an integer. */
export function parseInteger(value: string | undefined): number | undefined {
  const integer = Number.parseInt(value ?? '', 10);
  return Number.isSafeInteger(integer) ? integer : undefined;
}

export function parseBoolean(value: string | undefined): boolean {
  return value === '1' || value === 'true' || value === 'on';
}
