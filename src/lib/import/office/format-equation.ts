import { findChild, findDescendants, type XmlElement } from './xml';

/** Characters that TeX would read as markup, such as the "%" of "5%". */
const TEX_SPECIAL_CHARACTER = /[#$%&_{}]/g;

/** Keyed by combining character. An accent without one is a circumflex. */
const ACCENT_COMMANDS = new Map<string | undefined, string>([
  ['\u0303', 'tilde'],
  ['\u0304', 'bar'],
  ['\u0305', 'bar'],
  ['\u203E', 'bar'],
  ['\u0307', 'dot'],
  ['\u0308', 'ddot'],
  ['\u20D7', 'vec'],
]);

function escapeTex(text: string): string {
  return text.replaceAll('\\', '∖').replace(TEX_SPECIAL_CHARACTER, '\\$&').replaceAll(' ', '~');
}

function convertToTex(element: XmlElement | undefined): string {
  if (!element) return '';
  const formatArgument = (name: string): string => `{${convertToTex(findChild(element, name))}}`;
  const joinArguments = (name: string, separator: string): string =>
    findDescendants(element, name).map(convertToTex).join(separator);
  const getProperty = (name: string): string | undefined =>
    findChild(element, `${element.name}Pr`, name)?.attributes['m:val'];

  switch (element.name) {
    case 't':
      return escapeTex(element.text);
    case 'del':
      return '';
    case 'f':
      return getProperty('type') === 'noBar'
        ? `{${formatArgument('num')}\\atop${formatArgument('den')}}`
        : `\\frac${formatArgument('num')}${formatArgument('den')}`;
    case 'sSup':
      return `${formatArgument('e')}^${formatArgument('sup')}`;
    case 'sSub':
      return `${formatArgument('e')}_${formatArgument('sub')}`;
    case 'sSubSup':
      return `${formatArgument('e')}_${formatArgument('sub')}^${formatArgument('sup')}`;
    case 'sPre':
      return `{}_${formatArgument('sub')}^${formatArgument('sup')}${formatArgument('e')}`;
    case 'rad':
      return `\\sqrt[${formatArgument('deg')}]${formatArgument('e')}`;
    case 'nary': {
      const operator = getProperty('chr') ?? '∫';
      return `${operator}_${formatArgument('sub')}^${formatArgument('sup')}${formatArgument('e')}`;
    }
    case 'd': {
      const content = joinArguments('e', getProperty('sepChr') ?? '|');
      const [start, end] = [getProperty('begChr') ?? '(', getProperty('endChr') ?? ')'];
      return escapeTex(start) + content + escapeTex(end);
    }
    case 'func':
      return `\\mathrm${formatArgument('fName')}~${formatArgument('e')}`;
    case 'limLow':
      return `\\underset${formatArgument('lim')}${formatArgument('e')}`;
    case 'limUpp':
      return `\\overset${formatArgument('lim')}${formatArgument('e')}`;
    case 'acc':
      return `\\${ACCENT_COMMANDS.get(getProperty('chr')) ?? 'hat'}${formatArgument('e')}`;
    case 'bar':
      return `\\${getProperty('pos') === 'top' ? 'overline' : 'underline'}${formatArgument('e')}`;
    case 'm':
      return `\\begin{matrix}${joinArguments('mr', '\\\\ ')}\\end{matrix}`;
    case 'mr':
      return joinArguments('e', '&');
    case 'eqArr':
      return `\\begin{matrix}${joinArguments('e', '\\\\ ')}\\end{matrix}`;
    default:
      return element.children.map(convertToTex).join('');
  }
}

/** Converts the Office Math element `equation` to an inline formula. */
export function formatEquation(equation: XmlElement): string {
  const tex = convertToTex(equation);
  return tex === '' ? '' : `\\(${tex}\\)`;
}
