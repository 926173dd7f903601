const FILE_SCHEME = 'file://';

export const isFileUri = uri => uri.startsWith(FILE_SCHEME);

/** The file system library removes the scheme of a URI but does not percent-decode it. */
export function convertFileUriToPath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
