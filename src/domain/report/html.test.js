import {buildTracks} from '../../../test/builders';
import {getHtmlText, getTakeRows} from '../../../test/reportHtml';
import {
  buildShootModel,
  createUniformTextOptions,
} from '../../../test/reportStates';
import {buildReportHtml} from './html';

const GENERATED_AT = new Date(2027, 0, 9, 14, 32);

const buildHtml = options =>
  buildReportHtml(buildShootModel({takeCount: 1, ...options}), GENERATED_AT);
const getText = options => getHtmlText(buildHtml(options));
const getRowText = fields =>
  getTakeRows(buildHtml({trackCount: 4, getTakeFields: () => fields}))[0].text;
const splitPages = html => html.match(/<section.*?<\/section>/gs);

describe('the header', () => {
  it.each([
    'Night Run Harbour Light Films Day 12 Saturday 9 January 2027',
    'Sound mixer Sam Whitlock · 0770 0900 · sam@example.com',
    'Boom operator Noor Haddad',
    'Director Elena Brandt',
    'Location Pier 9',
    'Roll SR012',
    'Recorder 888',
    'Frame rate 25 fps',
    'Sample rate 48 kHz · 24-bit',
    'Tone −20 dBFS',
    'Takes 25 · 6 circled · 1 wild',
    'Day note Garage interior under a flight path.',
  ])('prints "%s"', expectedText => {
    const text = getText({
      takeCount: 25,
      project: {recorder: '888'},
      day: {location: 'Pier 9'},
      settings: {mixerPhone: '0770 0900'},
    });
    expect(text).toContain(expectedText);
  });

  it('omits each empty field with its label', () => {
    const options = createUniformTextOptions('', '');
    expect(
      getText({...options, project: {...options.project, bitDepth: null}}),
    ).toContain('2027 Frame rate 25 fps Sample rate 48 kHz Takes 1 FILE');
  });
});

describe('a take row', () => {
  it('prints each field, track and cast member', () => {
    expect(getRowText({note: 'Good'})).toBe(
      'NR12_T0001 9 A 1 08:00:00:00 0:20 Mix L Boom Plant Lav 1 · Mara Ines Okafor Good',
    );
  });

  it.each([
    ['a false start', {falseStart: true}, 'A 1 FS 08'],
    ['a wild track', {wild: true}, 'A 1 WT 08'],
    [
      'a timecode that is invalid at the frame rate',
      {startTc: '08:00:00:29'},
      '08:00:00:29 Mix L',
    ],
    ['an armed track without a name', {tracks: buildTracks('')}, '0:20 Armed'],
  ])('prints %s', (_title, fields, expectedText) => {
    expect(getRowText(fields)).toContain(expectedText);
  });

  it('shades only the track that changed', () => {
    const shadedCells = buildHtml({takeCount: 13}).match(
      /<td class="changed">.*?<\/td>/g,
    );
    expect(shadedCells.map(getHtmlText)).toEqual([
      'Lav 2 · Dispatcher Priya Raman',
    ]);
  });

  it('prints a long note below the take', () => {
    const note = 'rustle '.repeat(100);
    expect(getText({getTakeFields: () => ({note})})).toContain(`Note ${note}`);
  });
});

describe('the pages', () => {
  it('fit 18 takes with cast on the first', () => {
    const [firstPage] = splitPages(buildHtml({takeCount: 25}));
    expect(getTakeRows(firstPage).length).toBeGreaterThanOrEqual(18);
  });

  it('each have the project, the day, the column heads, the legend and the page number', () => {
    const pageTexts = splitPages(buildHtml({takeCount: 50})).map(getHtmlText);
    expect(pageTexts).toEqual(
      [1, 2, 3].map(pageNumber =>
        expect.stringMatching(
          `Night Run.*Day 12.*FILE SCENE SLATE TAKE START TC LENGTH TR 1.*FS false start.*generated 9 Jan 2027 14:32 · Page ${pageNumber} of 3$`,
        ),
      ),
    );
  });

  it('end with the circled takes and the wild tracks', () => {
    expect(
      getHtmlText(splitPages(buildHtml({takeCount: 20})).at(-1)),
    ).toContain(
      'Circled takes 9/A/3 · 9/B/3 · 9/C/3 · 10/A/3 · 10/B/3 Wild tracks NR12_T0020 · Room tone, garage',
    );
  });

  it('state when there is no circled take or wild track', () => {
    expect(getText()).toContain('Circled takes None Wild tracks None');
  });
});

describe('user text', () => {
  it('is escaped in every field', () => {
    const html = buildHtml({
      takeCount: 20,
      ...createUniformTextOptions('<i>&', '<i>&'),
    });
    expect(html).not.toMatch(/<i>|&(?!amp;|lt;|gt;)/);
  });

  it('is isolated when right-to-left, so that a phone number keeps its order', () => {
    expect(
      getText({settings: {mixerName: 'שרה', mixerPhone: '050 123'}}),
    ).toContain('\u2068שרה\u2069 · 050 123');
  });
});
