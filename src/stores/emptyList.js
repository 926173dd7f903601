/** A stable reference, so that a selector with no result causes no render. */
export const EMPTY_LIST = Object.freeze([]);
