import PdfContent from './PdfContent';

/**
 * Fills its parent with the PDF at the relative `filePath`, or with its loading,
 * locked, damaged or missing state. Pages form one scrolling column, unless `isPaged`.
 *
 * - `onPageChange(page, pageCount)` is called on load and at each change; pages count from 1.
 * - `initialPage` is the page to open at, and `ref` gets `goToPage(page)`.
 * - `recoveryHint` and `recoveryAction` (Button props) say what to do about a damaged or missing file.
 */
export default function PdfViewer(props) {
  return <PdfContent key={props.filePath} {...props} />;
}
