import fc from 'fast-check';
import {measureText, wrapText} from './textLayout';

const FONT = {size: 10, isBold: false};

const textArbitrary = fc.oneof(
  fc.lorem({maxCount: 40}),
  fc.string({unit: 'binary-ascii', size: 'medium'}),
  fc.string({unit: 'grapheme', size: 'medium'}),
);
const widthArbitrary = fc.integer({min: 20, max: 300});
const removeWhitespace = text => text.replace(/\s/g, '');

describe('measureText', () => {
  it('measures bold text wider than regular text', () => {
    expect(measureText('Boom', {...FONT, isBold: true})).toBeGreaterThan(
      measureText('Boom', FONT),
    );
  });

  it('gives a combining accent no width', () => {
    expect(measureText('e\u0301', FONT)).toBe(measureText('e', FONT));
  });

  it('gives a CJK character at least one em', () => {
    expect(measureText('山田', FONT)).toBeGreaterThanOrEqual(2 * FONT.size);
  });
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('plane overhead, bad', FONT, 90)).toEqual([
      'plane overhead, ',
      'bad',
    ]);
  });

  it('breaks inside a word that is wider than a line', () => {
    expect(wrapText('0123456789', FONT, 32)).toEqual(['01234', '56789']);
  });

  it('keeps a surrogate pair on one line', () => {
    expect(wrapText('🎬🎬', FONT, 20)).toEqual(['🎬', '🎬']);
  });

  it('keeps typed line breaks and drops empty lines', () => {
    expect(wrapText('one \r\n\n two\n', FONT, 200)).toEqual(['one\n', 'two']);
  });

  it('returns no line for blank text', () => {
    expect(wrapText(' \n ', FONT, 200)).toEqual([]);
  });

  it('keeps every character, in order', () => {
    fc.assert(
      fc.property(textArbitrary, widthArbitrary, (text, width) => {
        expect(removeWhitespace(wrapText(text, FONT, width).join(''))).toBe(
          removeWhitespace(text),
        );
      }),
    );
  });

  it('returns no line wider than maxWidth', () => {
    fc.assert(
      fc.property(textArbitrary, widthArbitrary, (text, width) => {
        const wideLines = wrapText(text, FONT, width).filter(
          line => measureText(line.trimEnd(), FONT) > width,
        );
        expect(wideLines).toEqual([]);
      }),
    );
  });
});
