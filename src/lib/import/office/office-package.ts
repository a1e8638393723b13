import type { ZipArchive } from '@/lib/files/zip-archive';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';

import { MAX_OFFICE_XML_BYTES } from './office-limits';
import { streamXmlElements, type XmlElement } from './xml';

/** The names of the parts that one part refers to. */
export type Relationships = {
  byId: Map<string | undefined, string>;
  /** Keyed by the last segment of the type URI, such as "styles". */
  byType: Map<string, string>;
};

/** The XML parts of an Office Open XML file. Reads share the limit `MAX_OFFICE_XML_BYTES`. */
export type OfficePackage = {
  streamElements: (
    partName: string,
    names: string[],
    onElement: (element: XmlElement) => void,
  ) => Promise<void>;
  /** Collects the elements of a small part. An undefined `partName` has none. */
  readElements: (partName: string | undefined, names: string[]) => Promise<XmlElement[]>;
  /** An empty `partName` stands for the package itself. */
  readRelationships: (partName: string) => Promise<Relationships>;
  /** Yields to the interface during work that reads no XML. */
  reportCurrentProgress: () => Promise<void>;
};

/** Resolves "../media/a.png" in "ppt/slides/" to "ppt/media/a.png". */
function resolvePartName(directory: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (target.startsWith('/') ? target : directory + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

export function createOfficePackage(
  archive: ZipArchive,
  reportProgress: ReportProgress,
): OfficePackage {
  const totalXmlBytes = [...archive.entries.values()]
    .filter(({ name }) => name.endsWith('.xml') || name.endsWith('.rels'))
    .reduce((total, { sizeBytes }) => total + sizeBytes, 1);
  let readXmlBytes = 0;

  function getReadFraction(): number {
    return Math.min(1, readXmlBytes / totalXmlBytes);
  }

  function reportCurrentProgress(): Promise<void> {
    return reportProgress(getReadFraction());
  }

  const streamElements: OfficePackage['streamElements'] = async (partName, names, onElement) => {
    const startFraction = getReadFraction();
    const bytes = await archive.readEntry(partName, {
      maxBytes: MAX_OFFICE_XML_BYTES - readXmlBytes,
      onProgress: reportCurrentProgress,
    });
    readXmlBytes += bytes.length;
    const reportPartProgress = scaleProgress(reportProgress, startFraction, getReadFraction());
    await streamXmlElements(bytes, names, onElement, reportPartProgress);
  };

  const readElements: OfficePackage['readElements'] = async (partName, names) => {
    const elements: XmlElement[] = [];
    if (partName) await streamElements(partName, names, (element) => elements.push(element));
    return elements;
  };

  const readRelationships: OfficePackage['readRelationships'] = async (partName) => {
    const directory = partName.slice(0, partName.lastIndexOf('/') + 1);
    const relationshipsPartName = `${directory}_rels/${partName.slice(directory.length)}.rels`;
    const relationships: Relationships = { byId: new Map(), byType: new Map() };
    if (!archive.entries.has(relationshipsPartName)) return relationships;

    await streamElements(relationshipsPartName, ['Relationship'], ({ attributes }) => {
      const { Id: id, Type: type = '', Target: target = '' } = attributes;
      const targetPartName = resolvePartName(directory, target);
      relationships.byId.set(id, targetPartName);
      relationships.byType.set(type.slice(type.lastIndexOf('/') + 1), targetPartName);
    });
    return relationships;
  };

  return { streamElements, readElements, readRelationships, reportCurrentProgress };
}
