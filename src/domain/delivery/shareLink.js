/** Whether `report` has a download link that still works at the timestamp `now`. */
export function hasValidLink(report, now) {
  return Boolean(report.shareUrl) && now < Date.parse(report.shareUrlExpiresAt);
}
