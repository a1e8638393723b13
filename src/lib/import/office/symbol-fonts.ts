/** Office stores the character with code 0xNN of a symbol font as U+F0NN. */
const PRIVATE_USE_CHARACTER = /[\uF020-\uF0FF]/g;
const PRIVATE_USE_OFFSET = 0xf000;

/** Each range is the code of its first character, followed by the Unicode equivalents. */
type CharacterRange = [firstCode: number, characters: string];

const RANGES_BY_FONT = new Map<string | undefined, CharacterRange[]>([
  [
    'Symbol',
    [
      [0x20, ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_'],
      [0x61, 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼'],
      [0xa2, '′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…'],
      [0xc4, '⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓'],
    ],
  ],
  [
    'Wingdings',
    [
      [0xdf, '←→↑↓↖↗↙↘←→↑↓↖↗↙↘⇐⇒⇑⇓⇔'],
      [0xfb, '✗✓☒☑'],
    ],
  ],
]);

/** Converts symbol-font characters to Unicode. AutoCorrect writes "-->" as a Wingdings arrow. */
export function convertSymbols(text: string, fontName: string | undefined): string {
  const ranges = RANGES_BY_FONT.get(fontName);
  if (!ranges) return text;
  return text.replace(PRIVATE_USE_CHARACTER, (character) => {
    const code = character.charCodeAt(0) - PRIVATE_USE_OFFSET;
    const equivalents = ranges.map(([firstCode, characters]) => characters[code - firstCode]);
    return equivalents.find(Boolean) ?? character;
  });
}
