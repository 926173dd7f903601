export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns whole widths that sum to at most `availableWidth`. The narrowest
 * columns keep their preferred width, and the others share the rest equally.
 */
export function shrinkWidths(preferredWidths, availableWidth) {
  const ascendingWidths = [...preferredWidths].sort((a, b) => a - b);
  let remainingWidth = availableWidth;
  for (const [index, width] of ascendingWidths.entries()) {
    const share = Math.floor(remainingWidth / (ascendingWidths.length - index));
    if (width > share) {
      return preferredWidths.map(preferred => Math.min(preferred, share));
    }
    remainingWidth -= width;
  }
  return preferredWidths;
}

/** Like `shrinkWidths`, then adds an equal part of the remaining width, up to `maxGrowth`. */
export function fitWidths(
  preferredWidths,
  availableWidth,
  maxGrowth = Infinity,
) {
  const widths = shrinkWidths(preferredWidths, availableWidth);
  const remainingWidth = availableWidth - sumValues(widths);
  const growth = Math.min(
    Math.floor(remainingWidth / widths.length),
    maxGrowth,
  );
  return widths.map(width => width + growth);
}
