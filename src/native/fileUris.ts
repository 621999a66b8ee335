const FILE_URI_PREFIX = 'file://';

/** react-native-blob-util opens a `content:` URI as it is, but does not decode a `file:` URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}

export function convertPathToUri(absolutePath: string): string {
  return FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/');
}
