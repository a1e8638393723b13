import { findFormulas } from '@/lib/cards/text-runs';

/** "\newcommand{\Var}[1]{", up to the brace that opens the macro's body. */
const DEFINITION_HEAD =
  /\\(?:(?:re)?newcommand|DeclareMathOperator\*?|def)\s*\{?(\\[a-z]+)\}?(?:\[\d\]|#\d)*\s*\{/gi;
const COMMAND = /\\[a-z]+/gi;

type Macro = { name: string; definition: string };
type SideTexts = { front: string; back: string };

/** Returns the index after the brace that closes the group whose content begins at `startIndex`. */
function findGroupEnd(tex: string, startIndex: number): number {
  let depth = 1;
  let index = startIndex;
  for (; index < tex.length && depth > 0; index++) {
    if (tex[index] === '\\') index++;
    else if (tex[index] === '{') depth++;
    else if (tex[index] === '}') depth--;
  }
  return index;
}

function listMacros(tex: string): Macro[] {
  return [...tex.matchAll(DEFINITION_HEAD)].map(({ 0: head, 1: name = '', index }) => ({
    name,
    definition: tex.slice(index, findGroupEnd(tex, index + head.length)),
  }));
}

/** Returns `tex` with exactly the definitions that it needs. A macro may use earlier ones. */
function defineUsedMacros(tex: string, macros: Macro[]): string {
  const body = macros.reduce((result, { definition }) => result.replace(definition, ''), tex);
  return macros.reduceRight(
    (result, { name, definition }) =>
      result.match(COMMAND)?.includes(name) ? definition + result : result,
    body.trimStart(),
  );
}

function rewriteFormulas(text: string, macros: Macro[]): string {
  return findFormulas(text)
    .reduceRight((result, { start, end, tex, isDisplay }) => {
      const newTex = defineUsedMacros(tex, macros);
      const formula = isDisplay ? `\\[${newTex}\\]` : `\\(${newTex}\\)`;
      return result.slice(0, start) + (newTex === '' ? '' : formula) + result.slice(end);
    }, text)
    .trim();
}

/** In Anki one formula can define macros for the whole card. Each of ours is typeset alone. */
export function distributeMacros({ front, back }: SideTexts): SideTexts {
  if (!front.includes('\\') && !back.includes('\\')) return { front, back };
  const macros = [front, back].flatMap(findFormulas).flatMap(({ tex }) => listMacros(tex));
  if (macros.length === 0) return { front, back };
  return { front: rewriteFormulas(front, macros), back: rewriteFormulas(back, macros) };
}
