import { convertSvgNodes, type FormulaShape } from './formula-shapes';
import type * as MathJax from './mathjax';

export const UNITS_PER_EM = 1000;
const MAX_CACHE_SIZE = 300;
/** Android draws an SVG into one bitmap, and crashes on a huge one. */
const MAX_AREA_EM2 = 1500;
const MAX_EDGE_EM = 150;

/** An equation number, which needs a page width: "\tag{3}". */
const EQUATION_TAG = /\\tag\*?\{([^{}]*)\}/g;

export type Formula = { tex: string; isDisplay: boolean };

export type TypesetFormula = {
  widthEm: number;
  heightEm: number;
  /** The part of `heightEm` above the baseline. */
  ascentEm: number;
  /** In `UNITS_PER_EM`, with the origin at the left end of the baseline. */
  shapes: FormulaShape[];
};

const cache = new Map<string, TypesetFormula | null>();

function getCacheKey({ tex, isDisplay }: Formula): string {
  return `${isDisplay}:${tex}`;
}

function convertFormula({ tex, isDisplay }: Formula): TypesetFormula | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- MathJax is evaluated at the first formula, with or without Metro's inline requires.
  const { convertTexToSvg }: typeof MathJax = require('./mathjax');
  try {
    const svg = convertTexToSvg(tex.replace(EQUATION_TAG, '\\quad\\text{($1)}'), isDisplay);
    const viewBox: string = svg.attributes.viewBox;
    const [, topEm = 0, widthEm = 0, heightEm = 0] = viewBox
      .split(' ')
      .map((units) => Number(units) / UNITS_PER_EM);
    if (widthEm * heightEm > MAX_AREA_EM2 || Math.max(widthEm, heightEm) > MAX_EDGE_EM) return null;
    return { widthEm, heightEm, ascentEm: -topEm, shapes: convertSvgNodes(svg.children) };
  } catch {
    return null;
  }
}

export function isFormulaCached(formula: Formula): boolean {
  return cache.has(getCacheKey(formula));
}

/** Returns `null` when `formula` is invalid or too large to draw. */
export function typesetFormula(formula: Formula): TypesetFormula | null {
  const key = getCacheKey(formula);
  if (!cache.has(key)) {
    const [oldestKey = ''] = cache.keys();
    if (cache.size >= MAX_CACHE_SIZE) cache.delete(oldestKey);
    cache.set(key, convertFormula(formula));
  }
  return cache.get(key) ?? null;
}
