/** `fs.slice` of react-native-blob-util, over a fake file system. */
export function createFakeSliceFile(fileSystem) {
  return async function sliceFile(sourcePath, destinationPath, start, end) {
    const bytes = fileSystem.files.get(sourcePath).subarray(start, end);
    await fileSystem.setBytes(destinationPath, bytes);
    return destinationPath;
  };
}
