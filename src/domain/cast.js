/** The name used on set: the character, or the person when there is none. */
export function getCastPrimaryName(castMember) {
  return castMember.character || castMember.name;
}

/** The actor's name, or an empty string when it is already the primary name. */
export function getCastSecondaryName(castMember) {
  return castMember.character ? castMember.name : '';
}
