import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors, spacing} from '../../constants/theme';

const FIT_POLICY = {width: 0, wholePage: 2};
const MAX_SCALE = 5;

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: colors.transparent},
});

const renderNothing = () => null;

/**
 * Draws the PDF at the absolute `path`: one page at a time with `isPaged`, otherwise
 * as a scrolling column. `ref` gets `setPage(page)`; pages count from 1. Calls
 * `onLoad(pageCount)` once, `onPageChange(page, pageCount)`, and `onError` with
 * 'locked' or 'unreadable'.
 *
 * A change of any native prop reloads the document, so the page is set by command.
 * Remount the view to change `path`, `password` or `isPaged`.
 */
export default function PdfView({
  ref,
  path,
  password,
  isPaged,
  onLoad,
  onPageChange,
  onError,
}) {
  const pdfRef = useRef(null);
  const hasLoaded = useRef(false);
  useImperativeHandle(ref, () => ({
    setPage: page => pdfRef.current.setPage(page),
  }));

  // Android loads the document again when a screen that covered it closes.
  function handleLoadComplete(pageCount) {
    if (!hasLoaded.current) {
      hasLoaded.current = true;
      onLoad(pageCount);
    }
  }

  // Loading can report page 1 before it completes.
  function handlePageChanged(page, pageCount) {
    if (hasLoaded.current) {
      onPageChange(page, pageCount);
    }
  }

  function handleError({message}) {
    onError(message.startsWith('Password required') ? 'locked' : 'unreadable');
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{uri: `file://${path}`}}
      password={password}
      enablePaging={isPaged}
      fitPolicy={isPaged ? FIT_POLICY.wholePage : FIT_POLICY.width}
      maxScale={MAX_SCALE}
      spacing={spacing.sm}
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
      onLoadComplete={handleLoadComplete}
      onPageChanged={handlePageChanged}
      onError={handleError}
      style={styles.pdf}
    />
  );
}
