export function isAnkiPackageName(fileName: string): boolean {
  return /\.(?:apkg|colpkg)$/i.test(fileName);
}
