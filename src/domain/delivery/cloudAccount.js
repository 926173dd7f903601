/** Whether two versions of the settings name the same account on the same server. */
export function isSameAccount(a, b) {
  return a.serverAddress === b.serverAddress && a.cloudEmail === b.cloudEmail;
}
