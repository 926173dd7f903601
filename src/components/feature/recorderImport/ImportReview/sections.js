import {IMPORT_STATUS} from '../../../../domain/takeImport/review';

export const SECTION_TITLES = {
  [IMPORT_STATUS.new]: 'New takes',
  [IMPORT_STATUS.conflicting]: 'Different from your log',
  [IMPORT_STATUS.filled]: 'Will be filled in',
  otherDay: 'Recorded on another day',
  [IMPORT_STATUS.unchanged]: 'Already in your log',
};

function getSectionId({status, recorded}) {
  return recorded.isOtherDay && status !== IMPORT_STATUS.unchanged
    ? 'otherDay'
    : status;
}

/** Returns the items of each key of SECTION_TITLES. */
export function groupItemsBySection(items) {
  return Object.fromEntries(
    Object.keys(SECTION_TITLES).map(sectionId => [
      sectionId,
      items.filter(item => getSectionId(item) === sectionId),
    ]),
  );
}
