import {useRef, useState} from 'react';
import useServices from './useServices';

/**
 * The state of one PDF file in a PdfView. `status` is 'loading', 'ready',
 * 'locked', 'damaged' or 'missing'.
 */
export default function usePdfViewer({filePath, initialPage, onPageChange}) {
  const {fileStorage} = useServices();
  const viewRef = useRef(null);
  const currentPage = useRef(initialPage);
  const [status, setStatus] = useState('loading');
  // Held in memory only: a locked file asks again each time that it is opened.
  const [password, setPassword] = useState('');

  function goToPage(page) {
    // The view can reload before it reports the change.
    currentPage.current = page;
    viewRef.current?.setPage(page);
  }

  function handlePageChange(page, pageCount) {
    currentPage.current = page;
    onPageChange?.(page, pageCount);
  }

  function handleLoad(pageCount) {
    const page = Math.min(currentPage.current, pageCount);
    if (page > 1) {
      goToPage(page);
    }
    setStatus('ready');
    handlePageChange(page, pageCount);
  }

  async function handleError(reason) {
    if (reason === 'locked') {
      setStatus('locked');
    } else {
      setStatus((await fileStorage.hasFile(filePath)) ? 'damaged' : 'missing');
    }
  }

  function submitPassword(text) {
    setPassword(text);
    setStatus('loading');
  }

  return {
    status,
    password,
    goToPage,
    submitPassword,
    viewProps: {
      ref: viewRef,
      path: fileStorage.getAbsolutePath(filePath),
      password,
      onLoad: handleLoad,
      onPageChange: handlePageChange,
      onError: handleError,
    },
  };
}
