// Lengths are in CSS pixels (96 an inch) unless their name ends in `Points`.
// The layout and the stylesheet both read them from here.

const PAPER_SIZES = {
  A4: {widthPoints: 842, heightPoints: 595},
  Letter: {widthPoints: 792, heightPoints: 612},
};
const POINTS_PER_PIXEL = 0.75;
// WebKit's largest print scale. A page must fit the paper's height at it too.
const WEBKIT_POINTS_PER_PIXEL = 0.8;

export const PAGE_MARGIN = 30;

/** Returns the landscape paper size in points, and the size of a page's content. */
export function getPageGeometry(paperSize) {
  const {widthPoints, heightPoints} = PAPER_SIZES[paperSize];
  return {
    widthPoints,
    heightPoints,
    contentWidth: Math.floor(widthPoints / POINTS_PER_PIXEL) - 2 * PAGE_MARGIN,
    contentHeight:
      Math.floor(heightPoints / WEBKIT_POINTS_PER_PIXEL) - 1 - PAGE_MARGIN,
  };
}

export const FONTS = {
  title: {size: 28, lineHeight: 34, isBold: true},
  dayTitle: {size: 21, lineHeight: 26, isBold: true},
  heading: {size: 15, lineHeight: 19, isBold: true},
  subtitle: {size: 13, lineHeight: 17, isBold: false},
  value: {size: 11, lineHeight: 14, isBold: true},
  body: {size: 11, lineHeight: 14, isBold: false},
  label: {size: 9, lineHeight: 12, isBold: false},
  columnHead: {size: 9, lineHeight: 12, isBold: true},
};

/** The table's type sizes, largest first. 8.8 px is 6.6 pt. */
export const TABLE_SCALES = [
  {fontSize: 11, secondaryFontSize: 9.2, lineHeight: 13, cellPadding: 5},
  {fontSize: 10, secondaryFontSize: 9, lineHeight: 12, cellPadding: 4},
  {fontSize: 8.8, secondaryFontSize: 8.8, lineHeight: 11, cellPadding: 2},
];

export const RULE_WIDTH = 1;
export const TABLE_HEAD_HEIGHT = 23;
export const FOOTER_HEIGHT = 20;
export const SECTION_GAP = 6;
export const COLUMN_GAP = 16;
export const RING_SIZE = 18;
/** From the outer edge of the ring to its digits. */
export const RING_INSET = 3;
export const DAY_NOTE_LABEL_WIDTH = 46;
export const SUMMARY_MARGIN = 14;
