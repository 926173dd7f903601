// encodeURIComponent keeps these, but Android finds no extension, and so no
// media type, in a URL whose last segment contains one.
const UNENCODED_MARKS = /[!'*~]/g;

function encodeSegment(segment) {
  return encodeURIComponent(segment).replace(
    UNENCODED_MARKS,
    mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns a percent-encoded `file://` URI, which native code on both platforms decodes once. */
export function convertPathToFileUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeSegment).join('/')}`;
}
