import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {combineWords} from './bext';
import {parseFrameRate} from './fieldValues';
import {createDamagedError} from './RecorderFileError';
import {decodeUtf8, truncateAtNul} from './text';

const parser = new XMLParser({
  // Scene `001` stays text.
  parseTagValue: false,
  // Enables numeric character references, such as `&#233;`.
  htmlEntities: true,
  // Any element can be repeated: Wave Agent writes TIMESTAMP_SAMPLE_RATE twice.
  isArray: () => true,
  // Otherwise the parser builds a path string for each callback, and none reads it.
  jPath: false,
});

function parseRootElement(text) {
  // An unescaped ampersand in a note is not damage, and the parser keeps it.
  const validation = XMLValidator.validate(text.replaceAll('&', '_'));
  if (validation !== true) {
    throw createDamagedError(`iXML is not well-formed: ${validation.err.msg}`);
  }
  try {
    return parser.parse(text).BWFXML?.[0];
  } catch (cause) {
    throw createDamagedError(`iXML cannot be parsed: ${cause.message}`, cause);
  }
}

/** Returns the text of the first child named `tagName`, or undefined without one. */
function getChildText(element, tagName) {
  const child = element?.[tagName]?.[0];
  return typeof child === 'string' ? child.trim() : undefined;
}

function getChildInteger(element, tagName) {
  const text = getChildText(element, tagName);
  if (!text) {
    return undefined;
  }
  if (!/^-?\d+$/.test(text) || !Number.isSafeInteger(Number(text))) {
    throw createDamagedError(
      `${tagName} must be an integer, received "${text}"`,
    );
  }
  return Number(text);
}

function getTimeReference(speed) {
  const [highWord = 0, lowWord] = ['HI', 'LO'].map(suffix =>
    getChildInteger(speed, `TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_${suffix}`),
  );
  return lowWord === undefined ? undefined : combineWords(highWord, lowWord);
}

function getFrameRate(speed) {
  const texts = ['TIMECODE_RATE', 'TIMECODE_FLAG'].map(tagName =>
    getChildText(speed, tagName),
  );
  return parseFrameRate(texts.join(' '));
}

/** Returns null for a chunk that is only reserved space. */
export function parseIxml(bytes) {
  const text = decodeUtf8(truncateAtNul(bytes)).trim();
  if (text === '') {
    return null;
  }
  const root = parseRootElement(text);
  const speed = root?.SPEED?.[0];
  const trackElements = root?.TRACK_LIST?.[0].TRACK ?? [];
  return {
    familyUid: getChildText(root?.FILE_SET?.[0], 'FAMILY_UID'),
    frameRate: getFrameRate(speed),
    timeReference: getTimeReference(speed),
    timeReferenceRate: getChildInteger(speed, 'TIMESTAMP_SAMPLE_RATE'),
    tracks: trackElements.map((element, position) => ({
      index: getChildInteger(element, 'CHANNEL_INDEX') ?? position + 1,
      name: getChildText(element, 'NAME') ?? '',
    })),
    getText: tagName => getChildText(root, tagName),
  };
}
