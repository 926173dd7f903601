import {FRAME_RATES, getFrameRateDefinition} from '../frameRates';
import {formatTimecode, getFramesPerDay} from '../timecode';
import {parseBext} from './bext';
import {parseFrameRate, parseTakeAndNote} from './fieldValues';
import {parseIxml} from './ixml';
import {
  createDamagedError,
  FILE_ERROR,
  RecorderFileError,
} from './RecorderFileError';
import {createRecording} from './recording';
import {readMetadataChunks} from './riff';

const FORMAT_BYTES = 16;

function parseAudioFormat(chunks) {
  const bytes = chunks.get('fmt ')?.bytes;
  if (bytes?.length !== FORMAT_BYTES || !chunks.has('data')) {
    throw createDamagedError('expected a complete fmt chunk and a data chunk');
  }
  const channelCount = bytes.readUInt16LE(2);
  const sampleRate = bytes.readUInt32LE(4);
  const blockAlign = bytes.readUInt16LE(12);
  if ([channelCount, sampleRate, blockAlign].includes(0)) {
    throw createDamagedError(
      `channelCount, sampleRate and blockAlign must be positive, received ${channelCount}, ${sampleRate} and ${blockAlign}`,
    );
  }
  const sampleCount = Math.floor(chunks.get('data').size / blockAlign);
  return {channelCount, sampleRate, sampleCount};
}

/** Returns the timecode at `tickCount / tickRate` seconds after midnight. Both are BigInts. */
function formatTicks(tickCount, tickRate, frameRate) {
  const {numerator, denominator} = getFrameRateDefinition(frameRate);
  const frameCount =
    (tickCount * BigInt(numerator)) / (tickRate * BigInt(denominator));
  const frameIndex = Number(frameCount % BigInt(getFramesPerDay(frameRate)));
  return formatTimecode(frameIndex, frameRate);
}

function getTimecodes({format, ixml, bext}, frameRate) {
  const timeReference = ixml?.timeReference ?? bext?.timeReference;
  if (timeReference === undefined || !FRAME_RATES.includes(frameRate)) {
    return {};
  }
  // The time reference can count at another rate than the audio, so a tick divides both.
  const sampleRate = BigInt(format.sampleRate);
  const referenceRate =
    ixml?.timeReferenceRate > 0 ? BigInt(ixml.timeReferenceRate) : sampleRate;
  const tickRate = sampleRate * referenceRate;
  const startTick = timeReference * sampleRate;
  const endTick = startTick + BigInt(format.sampleCount) * referenceRate;
  return {
    startTc: formatTicks(startTick, tickRate, frameRate),
    endTc: formatTicks(endTick, tickRate, frameRate),
  };
}

function listTracks({format, ixml, bext}) {
  const tracks = ixml?.tracks.length > 0 ? ixml.tracks : bext?.listTracks();
  return tracks?.length > 0
    ? tracks
    : Array.from({length: format.channelCount}, (_, position) => ({
        index: position + 1,
        name: '',
      }));
}

/**
 * Resolves the recording (see createRecording) that a WAV or RF64 file describes,
 * without reading its audio. `readBytes(offset, length)` resolves a Uint8Array.
 * `defaultFrameRate` applies to a file that states none. iXML has priority over bext.
 * Rejects with RecorderFileError for a fault in the content.
 */
export async function readWavMetadata(
  {fileSize, readBytes},
  defaultFrameRate = null,
) {
  const chunks = await readMetadataChunks({fileSize, readBytes});
  const format = parseAudioFormat(chunks);
  const ixml = chunks.has('iXML') ? parseIxml(chunks.get('iXML').bytes) : null;
  const bext = chunks.has('bext') ? parseBext(chunks.get('bext').bytes) : null;
  if (!ixml && !bext) {
    throw new RecorderFileError(
      FILE_ERROR.noMetadata,
      'expected a bext or an iXML chunk',
    );
  }

  const getText = key => ixml?.getText(key) ?? bext?.getText(key) ?? '';
  const isTrue = key => getText(key).toUpperCase() === 'TRUE';
  const hasTakeType = type =>
    isTrue(type) || getText('TAKE_TYPE').includes(type);
  const frameRate =
    ixml?.frameRate ??
    parseFrameRate(bext?.getText('SPEED') ?? '') ??
    defaultFrameRate;

  return createRecording({
    scene: getText('SCENE'),
    ...parseTakeAndNote(getText('TAKE'), getText('NOTE')),
    ...getTimecodes({format, ixml, bext}, frameRate),
    frameRate,
    circled: isTrue('CIRCLED'),
    falseStart: hasTakeType('FALSE_START'),
    wild: hasTakeType('WILD_TRACK'),
    tracks: listTracks({format, ixml, bext}),
    familyUid: ixml?.familyUid ?? '',
    date: bext?.date ?? null,
    clockSeconds: bext?.clockSeconds ?? null,
  });
}
