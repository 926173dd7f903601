import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState} from 'react';
import PageColumn from './PageColumn';

async function loadPages({readBytes, password, signal}) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = pdfjs.getDocument({
    data: new Uint8Array(readBytes()),
    password,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
}

/** Returns a PdfView that draws with PDF.js. */
export function createPreviewPdfView({fileSystem}) {
  return function PdfView({path, password, onError, ...columnProps}) {
    const [pages, setPages] = useState(null);

    const handleError = useEffectEvent(error =>
      onError(error.name === 'PasswordException' ? 'locked' : 'unreadable'),
    );
    useEffect(() => {
      const controller = new AbortController();
      const {signal} = controller;
      const readBytes = () => fileSystem.getBytes(path);
      loadPages({readBytes, password, signal}).then(setPages, error => {
        if (!signal.aborted) {
          handleError(error);
        }
      });
      return () => controller.abort();
    }, [path, password]);

    return pages && <PageColumn pages={pages} {...columnProps} />;
  };
}
