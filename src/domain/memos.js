import {formatDuration} from './formats';

export const MEMO_KIND_LABELS = {
  comment: 'Comment',
  reference: 'Reference check',
};

/** Whole elapsed seconds: `0:14`. */
export function formatMemoPosition(positionMs) {
  return formatDuration(Math.floor(positionMs / 1000));
}

/** A memo shorter than a second reads `0:01`. */
export function formatMemoDuration(durationMs) {
  return formatMemoPosition(Math.max(1000, durationMs));
}
