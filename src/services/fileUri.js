const FILE_SCHEME = 'file://';
// encodeURIComponent keeps these, but Android finds no extension, and so no
// media type, in a URL whose last segment contains one.
const UNENCODED_MARKS = /[!'*~]/g;

export const isFileUri = uri => uri.startsWith(FILE_SCHEME);

/** The file system library removes the scheme of a URI but does not percent-decode it. */
export function convertFileUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

function encodeSegment(segment) {
  return encodeURIComponent(segment).replace(
    UNENCODED_MARKS,
    mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns a percent-encoded `file://` URI, which native code on both platforms decodes once. */
export function convertPathToFileUri(absolutePath) {
  return FILE_SCHEME + absolutePath.split('/').map(encodeSegment).join('/');
}
