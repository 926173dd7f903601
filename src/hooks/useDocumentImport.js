import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENTS_PER_PROJECT,
} from '../constants/limits';
import {createDocumentRecord} from '../domain/documents';
import {suggestDocumentFields} from '../domain/documentSuggestion';
import {formatNumber} from '../domain/formats';
import {createFilePath} from '../domain/records';
import {addDocument} from '../stores/slices/documents';
import {releaseFiles, retainFiles} from '../stores/slices/retainedFiles';
import useDisclosure from './useDisclosure';
import useServices from './useServices';

const MAX_DOCUMENT_MEGABYTES = MAX_DOCUMENT_BYTES / 1024 ** 2;
const PROJECT_FULL_MESSAGE = `A project holds up to ${formatNumber(MAX_DOCUMENTS_PER_PROJECT)} documents. Delete one to import another.`;

function describeImportError({reason, fileName}) {
  const subject = fileName ? `“${fileName}”` : 'That file';
  switch (reason) {
    case 'notPdf':
      return `${subject} is not a PDF. Export it as a PDF, then import it again.`;
    case 'empty':
      return `${subject} is empty. Download it again, then import it.`;
    case 'tooLarge':
      return `${subject} is over ${MAX_DOCUMENT_MEGABYTES} MB. Ask for a smaller copy.`;
    default:
      return `${subject} couldn’t be copied. Check that it is downloaded and that this device has free space.`;
  }
}

/** Picks a PDF and opens `sheet` with `{fileName, document}`. `saveDocument` then stores the record. */
export default function useDocumentImport({projectId, days, documentCount}) {
  const dispatch = useDispatch();
  const {documentPicker} = useServices();
  const sheet = useDisclosure();
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState(null);
  const pendingFilePath = sheet.isVisible
    ? sheet.subject.document.filePath
    : null;

  // The release deletes the file, unless `saveDocument` has added a record for it.
  useEffect(() => {
    if (pendingFilePath) {
      const retentionId = pendingFilePath;
      dispatch(retainFiles({retentionId, filePaths: [pendingFilePath]}));
      return () => dispatch(releaseFiles({retentionId}));
    }
  }, [dispatch, pendingFilePath]);

  async function pickDocument() {
    if (documentCount >= MAX_DOCUMENTS_PER_PROJECT) {
      setError(PROJECT_FULL_MESSAGE);
      return;
    }
    setError(null);
    setIsPicking(true);
    try {
      const filePath = createFilePath(projectId, 'documents', 'pdf');
      const file = await documentPicker.importPdf(filePath);
      if (file) {
        const fields = suggestDocumentFields(file.fileName, days);
        const document = createDocumentRecord({...fields, projectId, filePath});
        sheet.openWith({fileName: file.fileName, document});
      }
    } catch (importError) {
      setError(describeImportError(importError));
    } finally {
      setIsPicking(false);
    }
  }

  function saveDocument(fields) {
    dispatch(addDocument({...sheet.subject.document, ...fields}));
  }

  return {
    sheet,
    isPicking,
    error,
    pickDocument,
    saveDocument,
    dismissError: () => setError(null),
  };
}
