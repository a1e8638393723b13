/** `{{text:hint:Front}}` has the `filters` hint and text, in their order of application. */
export type FieldNode = { kind: 'field'; name: string; filters: string[] };

/** `{{#name}}…{{/name}}`, or `{{^name}}…{{/name}}` when `isNegated`. */
type SectionNode = { kind: 'section'; name: string; isNegated: boolean; nodes: TemplateNode[] };

export type TemplateNode = { kind: 'html'; html: string } | FieldNode | SectionNode;

type TemplateRenderer = {
  renderField: (node: FieldNode) => string;
  isSectionShown: (node: SectionNode) => boolean;
};

const TAG = /\{\{([^{}]*)\}\}/g;
const SECTION_TAG = /^\s*([#^/])(.*)$/s;

function parseFieldTag(tag: string): FieldNode {
  const [name = '', ...filters] = tag
    .split(':')
    .map((part) => part.trim())
    .reverse();
  return { kind: 'field', name, filters };
}

/** Returns every field that `source` prints, also inside its scripts. */
export function listFieldNodes(source: string): FieldNode[] {
  return [...source.matchAll(TAG)].flatMap(([, tag = '']) =>
    SECTION_TAG.test(tag) ? [] : parseFieldTag(tag),
  );
}

/** Returns `null` when a tag or a section of `source` is not closed properly. */
export function parseTemplate(source: string): TemplateNode[] | null {
  const rootNodes: TemplateNode[] = [];
  const openSections: SectionNode[] = [];

  // The parts alternate between HTML and the content of a tag.
  for (const [index, part] of source.split(TAG).entries()) {
    const nodes = openSections.at(-1)?.nodes ?? rootNodes;
    if (index % 2 === 0) {
      if (part.includes('{{')) return null;
      nodes.push({ kind: 'html', html: part });
      continue;
    }

    const [, sigil, sectionName = ''] = SECTION_TAG.exec(part) ?? [];
    const name = sectionName.trim();
    if (sigil === undefined) {
      nodes.push(parseFieldTag(part));
    } else if (sigil === '/') {
      if (openSections.pop()?.name !== name) return null;
    } else {
      const section: SectionNode = { kind: 'section', name, isNegated: sigil === '^', nodes: [] };
      nodes.push(section);
      openSections.push(section);
    }
  }
  return openSections.length === 0 ? rootNodes : null;
}

export function renderTemplate(nodes: TemplateNode[], renderer: TemplateRenderer): string {
  let html = '';
  for (const node of nodes) {
    if (node.kind === 'html') html += node.html;
    else if (node.kind === 'field') html += renderer.renderField(node);
    else if (renderer.isSectionShown(node)) html += renderTemplate(node.nodes, renderer);
  }
  return html;
}
