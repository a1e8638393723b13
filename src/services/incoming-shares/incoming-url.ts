/** The URL with which expo-sharing opens the app: "nuthatch://expo-sharing". */
const SHARE_SHEET_URL = /^[\w+.-]+:\/\/expo-sharing\b/;
/** The URL of a file that the user opens with the app: "content://downloads/7". */
const FILE_URL = /^(?:file|content):\/\//;

/** Returns `null` for any other URL, such as a deep link. */
export function getIncomingUrlKind(url: string): 'shareSheet' | 'file' | null {
  if (FILE_URL.test(url)) return 'file';
  return SHARE_SHEET_URL.test(url) ? 'shareSheet' : null;
}
