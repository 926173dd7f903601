/**
 * `timebase` is the number of frame labels in a timecode second.
 * `numerator / denominator` is the true rate in frames per second.
 */
const FRAME_RATE_DEFINITIONS = new Map([
  [
    '23.976',
    {
      label: '23.976 fps',
      timebase: 24,
      numerator: 24000,
      denominator: 1001,
      isDropFrame: false,
    },
  ],
  [
    '24',
    {
      label: '24 fps',
      timebase: 24,
      numerator: 24,
      denominator: 1,
      isDropFrame: false,
    },
  ],
  [
    '25',
    {
      label: '25 fps',
      timebase: 25,
      numerator: 25,
      denominator: 1,
      isDropFrame: false,
    },
  ],
  [
    '29.97DF',
    {
      label: '29.97 DF',
      timebase: 30,
      numerator: 30000,
      denominator: 1001,
      isDropFrame: true,
    },
  ],
  [
    '29.97ND',
    {
      label: '29.97 ND',
      timebase: 30,
      numerator: 30000,
      denominator: 1001,
      isDropFrame: false,
    },
  ],
  [
    '30',
    {
      label: '30 fps',
      timebase: 30,
      numerator: 30,
      denominator: 1,
      isDropFrame: false,
    },
  ],
]);

export const FRAME_RATES = [...FRAME_RATE_DEFINITIONS.keys()];

export function getFrameRateDefinition(frameRate) {
  const definition = FRAME_RATE_DEFINITIONS.get(frameRate);
  if (!definition) {
    throw new RangeError(
      `frameRate must be one of ${FRAME_RATES.join(', ')}, received ${frameRate}`,
    );
  }
  return definition;
}

export function formatFrameRate(frameRate) {
  return getFrameRateDefinition(frameRate).label;
}
