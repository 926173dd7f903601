import {createCloudFolder} from '../src/services/cloudFolder';
import {createNetworkStatus} from '../src/services/networkStatus';

/** The upload's services over an axios `adapter`, and the fakes `fileSystem` and `netInfo`. */
export function createCloudServices({adapter, fileSystem, netInfo}) {
  return {
    cloudFolder: createCloudFolder({
      adapter,
      createFilePart: ({absolutePath, mimeType}) =>
        new Blob([fileSystem.getBytes(absolutePath)], {type: mimeType}),
    }),
    networkStatus: createNetworkStatus(netInfo),
  };
}
