import {createCloudFolder} from '../cloudFolder';
import {convertPathToFileUri} from '../fileUri';

export function createNativeCloudFolder() {
  return createCloudFolder({
    adapter: 'xhr',
    // The server names the file after the `path` field. Android requires `type`.
    createFilePart: ({absolutePath, mimeType}) => ({
      uri: convertPathToFileUri(absolutePath),
      name: 'upload',
      type: mimeType,
    }),
  });
}
