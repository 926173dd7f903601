import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors, spacing} from '../../constants/theme';

const FIT_POLICY = {width: 0, wholePage: 2};
const MAX_SCALE = 5;

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  pdf: {backgroundColor: colors.transparent},
});

const renderNothing = () => null;

function LibraryView({
  ref,
  size,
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
      style={[styles.pdf, size ?? styles.fill]}
    />
  );
}

/** Mounts a new LibraryView for each size, so that the native view is never resized. */
function FixedSizeView(props) {
  const [size, setSize] = useState(null);

  function handleLayout({nativeEvent: {layout}}) {
    setSize({width: layout.width, height: layout.height});
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      {size && (
        <LibraryView
          key={`${size.width}x${size.height}`}
          size={size}
          {...props}
        />
      )}
    </View>
  );
}

/**
 * Draws the PDF at the absolute `path`: one page at a time with `isPaged`, otherwise
 * as a scrolling column. `ref` gets `setPage(page)`; pages count from 1. Calls
 * `onLoad(pageCount)` whenever it opens the file at page 1, `onPageChange(page, pageCount)`,
 * and `onError` with 'locked' or 'unreadable'.
 *
 * A change of any native prop reloads the document, so the page is set by command.
 * Remount the view to change `path`, `password` or `isPaged`.
 */
export default function PdfView(props) {
  // On iOS, a paged view that is resized returns to the page of the last setPage.
  return Platform.OS === 'ios' && props.isPaged ? (
    <FixedSizeView {...props} />
  ) : (
    <LibraryView {...props} />
  );
}
