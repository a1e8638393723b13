/** Follows the WCAG 2 definition. `channels` are red, green and blue from 0 to 255. */
function calculateRelativeLuminance(channels) {
  const [red, green, blue] = channels.map((value) => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function parseChannels(color) {
  return Array.isArray(color) ? color : color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
}

/** Each color is `#RRGGBB` or `[red, green, blue]`. */
export function calculateContrastRatio(lightColor, darkColor) {
  return (
    (calculateRelativeLuminance(parseChannels(lightColor)) + 0.05) /
    (calculateRelativeLuminance(parseChannels(darkColor)) + 0.05)
  );
}
