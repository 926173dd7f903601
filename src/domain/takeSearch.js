const SHORT_TERM_PATTERN = /^\w\w?$/;
const ASCII_PATTERN = /^[\s -~]*$/;

/** Lower case without accents, so that `ines` finds `Inés`. */
function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  return ASCII_PATTERN.test(text)
    ? lowerCaseText
    : lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns the members of `cast` whose character or name contains `query`. */
export function searchCast(cast, query) {
  const term = normalizeSearchText(query.trim());
  return cast.filter(({character, name}) =>
    normalizeSearchText(`${character} ${name}`).includes(term),
  );
}

// Takes are immutable, so the text of each is built once.
const searchTextCache = new WeakMap();

function getSearchText(take) {
  let searchText = searchTextCache.get(take);
  if (searchText === undefined) {
    const {scene, slate, fileName, note, tracks} = take;
    const trackNames = tracks
      .map(track => (track.armed ? track.name : ''))
      .join(' ');
    searchText = normalizeSearchText(
      ` ${scene}${slate} ${slate} ${scene}/${slate}/${take.take} ${fileName} ${note} ${trackNames}`,
    );
    searchTextCache.set(take, searchText);
  }
  return searchText;
}

function createTermMatcher(term, cast) {
  const castMemberIds = new Set(searchCast(cast, term).map(({id}) => id));
  // Scene 12 must not match every file of roll NR12, so a short term has to start a word.
  const searchedText = SHORT_TERM_PATTERN.test(term) ? ` ${term}` : term;
  const hasCastMember = track =>
    track.armed && castMemberIds.has(track.castMemberId);
  return take =>
    getSearchText(take).includes(searchedText) ||
    (castMemberIds.size > 0 && take.tracks.some(hasCastMember));
}

/**
 * Returns a function that keeps the takes that pass the filters and match every word of `query`.
 * Only armed tracks count. The cast is searched once, for any number of days.
 */
export function createTakeSearch(
  cast,
  {query, isCircledOnly = false, isWildOnly = false},
) {
  const termMatchers = normalizeSearchText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map(term => createTermMatcher(term, cast));
  return takes =>
    termMatchers.reduce(
      (matches, matchesTerm) => matches.filter(matchesTerm),
      takes.filter(
        take => (take.circled || !isCircledOnly) && (take.wild || !isWildOnly),
      ),
    );
}
