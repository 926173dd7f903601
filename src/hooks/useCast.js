import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {castColors} from '../constants/theme';
import {selectAllCast} from '../stores/slices/cast/selectors';

/** Returns the project's cast, each member with its `color`. `castById` includes removed members. */
export default function useCast(projectId) {
  const storedCast = useSelector(state => selectAllCast(state, projectId));
  return useMemo(() => {
    const cast = storedCast.map((castMember, index) => ({
      ...castMember,
      color: castColors[index % castColors.length],
    }));
    return {
      availableCast: cast.filter(castMember => !castMember.isRemoved),
      castById: new Map(cast.map(castMember => [castMember.id, castMember])),
    };
  }, [storedCast]);
}
