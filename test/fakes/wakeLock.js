export function createFakeWakeLock() {
  const wakeLock = {
    isAcquired: false,
    acquireLock() {
      wakeLock.isAcquired = true;
    },
    releaseLock() {
      wakeLock.isAcquired = false;
    },
  };
  return wakeLock;
}
