import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {groupDocuments, isDocumentForDay} from '../domain/documents';
import {
  selectCurrentDay,
  selectDaysByProjectId,
} from '../stores/slices/days/selectors';
import {selectDocumentsByProjectId} from '../stores/slices/documents/selectors';

/** The open project's documents in sections. `scope` is 'day' or 'all'. */
export default function useDocumentList(projectId) {
  const documents = useSelector(state =>
    selectDocumentsByProjectId(state, projectId),
  );
  const days = useSelector(state => selectDaysByProjectId(state, projectId));
  const currentDay = useSelector(selectCurrentDay);
  const [scope, setScope] = useState('day');
  const filterDayId = scope === 'day' ? currentDay?.id : undefined;

  const sections = useMemo(() => {
    const listedDocuments = filterDayId
      ? documents.filter(document => isDocumentForDay(document, filterDayId))
      : documents;
    return groupDocuments(listedDocuments, days);
  }, [documents, days, filterDayId]);

  /** Widens the scope if it would hide `document`. */
  function revealDocument(document) {
    if (!isDocumentForDay(document, currentDay?.id)) {
      setScope('all');
    }
  }

  return {
    sections,
    documentCount: documents.length,
    days,
    currentDay,
    scope,
    setScope,
    revealDocument,
  };
}
