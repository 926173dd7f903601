export function removeWavExtension(fileName) {
  return fileName.trim().replace(/\.wav$/i, '');
}
