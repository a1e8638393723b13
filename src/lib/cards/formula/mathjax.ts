import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/bbox/BboxConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import 'mathjax-full/js/input/tex/newcommand/NewcommandConfiguration.js';

import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

const PACKAGES = [
  'base',
  'ams',
  'bbox',
  'boldsymbol',
  'braket',
  'cancel',
  'color',
  'configmacros',
  'gensymb',
  'mhchem',
  'newcommand',
];

/** Shorthands of KaTeX and Wikipedia that are common in pasted notes. */
const MACROS = {
  C: '\\mathbb{C}',
  N: '\\mathbb{N}',
  Q: '\\mathbb{Q}',
  R: '\\mathbb{R}',
  Z: '\\mathbb{Z}',
  argmax: '\\operatorname*{arg\\,max}',
  argmin: '\\operatorname*{arg\\,min}',
  bm: '\\boldsymbol',
  bold: '\\mathbf',
  coloneqq: '\\mathrel{:}=',
  harr: '\\leftrightarrow',
  hArr: '\\Leftrightarrow',
  infin: '\\infty',
  larr: '\\leftarrow',
  lArr: '\\Leftarrow',
  lparen: '(',
  plusmn: '\\pm',
  rarr: '\\rightarrow',
  rArr: '\\Rightarrow',
  rparen: ')',
};

RegisterHTMLHandler(liteAdaptor());
const svgOutput = new SVG({ fontCache: 'none' });

/**
 * Returns the `svg` element for `tex`.
 * @throws when `tex` is invalid.
 */
export function convertTexToSvg(tex: string, isDisplay: boolean): LiteElement {
  // The input processor stores macros, colors and labels, so each formula gets its own.
  const texInput = new TeX({
    packages: PACKAGES,
    macros: MACROS,
    formatError(_input: unknown, error: unknown): never {
      throw error;
    },
  });
  const mathDocument = mathjax.document('', { InputJax: texInput, OutputJax: svgOutput });
  return mathDocument.convert(tex, { display: isDisplay }).children[0];
}
