import {createSelector} from '@reduxjs/toolkit';
import {EMPTY_LIST} from '../../emptyList';

/** Includes removed members, whom logged takes can reference. */
export const selectAllCast = (state, projectId) =>
  state.cast[projectId] ?? EMPTY_LIST;

/** `{[castMemberId]: CastMember}`, removed members included. */
export const selectCastById = createSelector([selectAllCast], cast =>
  Object.fromEntries(cast.map(castMember => [castMember.id, castMember])),
);
