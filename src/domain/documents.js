import {formatCount, formatNumber, joinDetails} from './formats';
import {createId} from './records';

/** In the order of the list's sections. */
export const DOCUMENT_KINDS = [
  {value: 'callsheet', label: 'Call sheet', pluralLabel: 'Call sheets'},
  {value: 'script', label: 'Script', pluralLabel: 'Scripts'},
];

export const WHOLE_PROJECT_LABEL = 'Whole project';

/** `fields` must include `projectId`, `dayId`, `kind`, `title` and `filePath`. */
export function createDocumentRecord(fields) {
  // `pages` is unknown until a viewer has loaded the file.
  return {id: createId(), pages: null, currentPage: 1, ...fields};
}

/** A document of the whole project applies to every day. */
export function isDocumentForDay(document, dayId) {
  return document.dayId === null || document.dayId === dayId;
}

export function getDocumentTitleError(title) {
  return title.trim() === '' ? 'Give the document a title.' : null;
}

/** `41 of 112`. */
export function formatPagePosition(page, pageCount) {
  return `${formatNumber(page)} of ${formatNumber(pageCount)}`;
}

function describePages({pages, currentPage}) {
  if (pages === null) {
    return null;
  }
  return currentPage > 1
    ? `page ${formatPagePosition(currentPage, pages)}`
    : formatCount(pages, 'page');
}

/** `Day 12 · 3 pages`, or `Whole project · page 41 of 112`. */
export function describeDocument(document, days) {
  const day = days.find(({id}) => id === document.dayId);
  return joinDetails(
    day ? `Day ${day.dayNumber}` : WHOLE_PROJECT_LABEL,
    describePages(document),
  );
}

const titleCollator = new Intl.Collator('en', {numeric: true});

/**
 * Returns `[{title, data}]`, one section for each kind that has documents. In a
 * section the latest day is first and the whole project last; titles break ties.
 */
export function groupDocuments(documents, days) {
  const dayNumbers = new Map(days.map(day => [day.id, day.dayNumber]));
  const getDayNumber = document => dayNumbers.get(document.dayId) ?? -1;
  const compareDocuments = (a, b) =>
    getDayNumber(b) - getDayNumber(a) ||
    titleCollator.compare(a.title, b.title);

  return DOCUMENT_KINDS.map(({value, pluralLabel}) => ({
    title: pluralLabel,
    data: documents.filter(({kind}) => kind === value).sort(compareDocuments),
  })).filter(section => section.data.length > 0);
}
