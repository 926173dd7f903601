import {Buffer} from 'buffer';
import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';

/** Returns the bytes of a file that the fake PdfView opens. */
export function buildFakePdf({pageCount = 1, password, isDamaged} = {}) {
  const lines = [
    '%PDF-1.7',
    `/Count ${pageCount}`,
    password && `/Password (${password})`,
    isDamaged && '/Damaged',
  ];
  return Buffer.from(lines.filter(Boolean).join('\n'));
}

function parseFakePdf(bytes = []) {
  const content = Buffer.from(bytes).toString();
  return {
    isReadable: content.includes('%PDF-') && !content.includes('/Damaged'),
    pageCount: Number(content.match(/\/Count (\d+)/)?.[1] ?? 1),
    password: content.match(/\/Password \((.*)\)/)?.[1],
  };
}

/**
 * Returns a PdfView over `fileSystem`. Its element has the test id `pdf-view` and
 * the props `path`, `page` and `isPaged`; `fireEvent(element, 'swipe', page)` turns to a page.
 */
export function createFakePdfView({fileSystem}) {
  return function FakePdfView({
    ref,
    path,
    password,
    isPaged,
    onLoad,
    onPageChange,
    onError,
  }) {
    const [pdf] = useState(() => parseFakePdf(fileSystem.files.get(path)));
    const [page, setPage] = useState(1);

    function showPage(nextPage) {
      setPage(nextPage);
      onPageChange(nextPage, pdf.pageCount);
    }
    useImperativeHandle(ref, () => ({setPage: showPage}));

    const loadFile = useEffectEvent(() => {
      if (!pdf.isReadable) {
        onError('unreadable');
      } else if (pdf.password && pdf.password !== password) {
        onError('locked');
      } else {
        onLoad(pdf.pageCount);
      }
    });
    useEffect(() => {
      loadFile();
    }, []);

    return (
      <View
        testID="pdf-view"
        path={path}
        page={page}
        isPaged={isPaged}
        onSwipe={showPage}
      />
    );
  };
}
