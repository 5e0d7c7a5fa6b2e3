export function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

/** Returns the decoded last segment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}
