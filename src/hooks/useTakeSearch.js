import {weakMapMemoize} from '@reduxjs/toolkit';
import {useDeferredValue, useMemo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {createTakeSearch} from '../domain/takeSearch';
import {EMPTY_LIST} from '../stores/emptyList';
import {selectAllCast} from '../stores/slices/cast/selectors';
import {
  selectTakeListsByProjectId,
  selectTakesByDayId,
} from '../stores/slices/takes/selectors';

const INITIAL_CRITERIA = {
  query: '',
  isWholeProject: false,
  isCircledOnly: false,
  isWildOnly: false,
};

function selectSearchedTakeLists(state, day, criteria) {
  if (!criteria) {
    return EMPTY_LIST;
  }
  return criteria.isWholeProject
    ? selectTakeListsByProjectId(state, day.projectId)
    : [selectTakesByDayId(state, day.id)];
}

/** `criteria` and `results` are null while the search is closed. */
export default function useTakeSearch(day) {
  const [criteria, setCriteria] = useState(null);
  const appliedCriteria = useDeferredValue(criteria);
  const cast = useSelector(state => selectAllCast(state, day.projectId));
  const takeLists = useSelector(
    state => selectSearchedTakeLists(state, day, appliedCriteria),
    shallowEqual,
  );

  // Memoized for each day, so that editing a result searches that day only.
  const searchDay = useMemo(
    () =>
      appliedCriteria &&
      weakMapMemoize(createTakeSearch(cast, appliedCriteria)),
    [cast, appliedCriteria],
  );
  const results = useMemo(
    () => [].concat(...takeLists.map(takes => searchDay(takes))),
    [takeLists, searchDay],
  );

  return {
    criteria,
    results: criteria && appliedCriteria ? results : null,
    openSearch: () => setCriteria(INITIAL_CRITERIA),
    closeSearch: () => setCriteria(null),
    updateCriteria: changes =>
      setCriteria(current => ({...current, ...changes})),
  };
}
