// The share extension opens the app with <scheme>://expo-sharing.
const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\/?$/;

/** Maps a URL that opened the app to a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_URL_PATTERN.test(path) ? '/inbox' : path;
}
