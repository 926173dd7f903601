import {getCastPrimaryName, getCastSecondaryName} from '../cast';
import {joinParts} from './markup';

/** `FS`, `WT`, both, or an empty string. */
export function getTakeMarks(row) {
  return [row.falseStart && 'FS', row.wild && 'WT'].filter(Boolean).join(' ');
}

/** Equal for tracks that print the same text in the same column. */
export function getTrackKey({index, name, character, castName}, isBold) {
  return `${index}\0${isBold}\0${name}\0${character}\0${castName}`;
}

/**
 * Returns a track cell's texts: `title` is `Lav 1 · Mara`, `stackedTitle` has
 * the same parts on two lines, and `subtitle` is the actor.
 */
export function getTrackText({name, character, castName}) {
  const castMember = {name: castName, character};
  const parts = [name.trim(), getCastPrimaryName(castMember)].filter(Boolean);
  // An empty cell means that the track was not armed.
  const titleParts = parts.length > 0 ? parts : ['Armed'];
  return {
    title: joinParts(titleParts),
    stackedTitle: titleParts.join('\n'),
    subtitle: getCastSecondaryName(castMember),
  };
}
