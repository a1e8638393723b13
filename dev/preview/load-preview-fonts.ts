import { Asset } from 'expo-asset';

import { FONT_SOURCES } from '../font-sources';

/** Requests every font at once. A browser redraws mounted text when its font arrives. */
export function loadPreviewFonts(): void {
  for (const [family, source] of Object.entries(FONT_SOURCES)) {
    const fontFace = new FontFace(family, `url("${Asset.fromModule(source).uri}")`);
    document.fonts.add(fontFace);
    fontFace.load().catch(console.warn);
  }
}
