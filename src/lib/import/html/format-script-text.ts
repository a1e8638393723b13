export type ScriptPosition = 'superscript' | 'subscript';

function buildCharacterMap(plainText: string, scriptText: string): Map<string, string> {
  return new Map([...plainText].map((character, index) => [character, scriptText.charAt(index)]));
}

const SCRIPT_CHARACTERS: Record<ScriptPosition, Map<string, string>> = {
  superscript: buildCharacterMap(
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
  ),
  subscript: buildCharacterMap(
    '0123456789+-−–=()aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
};
const TEX_OPERATORS: Record<ScriptPosition, string> = { superscript: '^', subscript: '_' };

/** These read the same in either position. */
const NEUTRAL_CHARACTER = /[\s®™©°*†‡′″'’]/;
const TEX_TOKEN = /[\\^~]|[{}$%&#_]|[\p{L} ]+/gu;
const TEX_COMMANDS: Record<string, string> = {
  '\\': '\\backslash ',
  '^': '\\wedge ',
  '~': '\\sim ',
};

/** Escapes the special characters of `text`, and sets its words upright. */
function convertToTex(text: string): string {
  return text.replace(TEX_TOKEN, (token) =>
    /[\p{L} ]/u.test(token) ? `\\text{${token}}` : (TEX_COMMANDS[token] ?? `\\${token}`),
  );
}

/** Raises or lowers `text`: in Unicode when each character has such a form, else as a formula. */
export function formatScriptText(text: string, position: ScriptPosition): string {
  const characters = [...text].map((character) =>
    NEUTRAL_CHARACTER.test(character) ? character : SCRIPT_CHARACTERS[position].get(character),
  );
  if (!characters.includes(undefined)) return characters.join('');

  const content = text.trim();
  return text.replace(content, () => `\\(${TEX_OPERATORS[position]}{${convertToTex(content)}}\\)`);
}
