import {Buffer} from 'buffer';

// File systems allow 255 bytes a name; the rest is for the day and the suffix.
const MAX_NAME_BYTES = 180;
const FALLBACK_NAME = 'Project';
// Reserved in a path or a file URL; controls; lone surrogates; direction overrides.
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns `projectName` as one path segment that is valid on every system. */
export function toSafeFileName(projectName) {
  const characters = [
    ...projectName
      .normalize('NFC')
      .replace(UNSAFE_CHARACTERS, ' ')
      .replace(/\s+/g, ' '),
  ];
  while (Buffer.byteLength(characters.join('')) > MAX_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME;
}

/**
 * `Night Run - Day 12 - 2027-01-09 - Sound Report.pdf`. Accepts a report model
 * or the records. Without `day`, the name is that of a whole-project export.
 */
export function getReportFileName({project, day}, extension) {
  const dayParts = day ? [`Day ${day.dayNumber}`, day.date] : [];
  const parts = [toSafeFileName(project.name), ...dayParts, 'Sound Report'];
  return `${parts.join(' - ')}.${extension}`;
}
