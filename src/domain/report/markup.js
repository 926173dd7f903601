import escapeHtml from 'escape-html';
import {joinDetails} from '../formats';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps right-to-left `text` from reordering the numbers that follow it. */
export function isolateDirection(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins the non-empty parts with a middle dot, from left to right in any script. */
export function joinParts(parts) {
  return joinDetails(...parts.map(isolateDirection));
}

/**
 * Returns escaped HTML for the result of `wrapText`. The line ends are only
 * break opportunities: a font narrower than the estimate fills each line and
 * keeps a long word whole, and never needs more lines than were reserved.
 */
export function renderLines(lines) {
  return lines.map(escapeHtml).join('<wbr>');
}

/** Returns a label above its wrapped value. `label` is not escaped. */
export function renderField({label, lines, width}) {
  return `<div class="field" style="width:${width}px"><p class="label">${label}</p><p class="value">${renderLines(lines)}</p></div>`;
}
