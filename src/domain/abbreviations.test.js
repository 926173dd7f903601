import fc from 'fast-check';
import {expandAbbreviation, insertExpansion} from './abbreviations';

const ABBREVIATIONS = [
  {shortcut: 'pb', expansion: 'plane overhead, bad'},
  {shortcut: 'om', expansion: 'off mic'},
  {shortcut: 'mic', expansion: 'microphone'},
  {shortcut: 'éc', expansion: 'écho'},
  {shortcut: 'шм', expansion: 'шум'},
  {shortcut: 'w/', expansion: 'with'},
];

/** Types `keys` one at a time at the `|` in `markedText`, and returns the result with its cursor. */
function typeKeys(markedText, keys) {
  let [before, after] = markedText.split('|');
  for (const key of keys) {
    const result = expandAbbreviation(
      before + after,
      before + key + after,
      ABBREVIATIONS,
    );
    before = result ? result.text.slice(0, result.cursorIndex) : before + key;
    after = result ? result.text.slice(result.cursorIndex) : after;
  }
  return `${before}|${after}`;
}

describe('expandAbbreviation', () => {
  it.each([
    ['at the end', '|', 'pb ', 'plane overhead, bad |'],
    ['before a word', 'Good |take', 'pb ', 'Good plane overhead, bad |take'],
    ['before a space', 'Good | take', 'pb ', 'Good plane overhead, bad | take'],
    ['after a line break', 'Good\n|', 'om ', 'Good\noff mic |'],
    ['after a bracket', '(|', 'om ', '(off mic |'],
    ['with an accent', '|', 'éc ', 'écho |'],
    ['with a combining accent', '|', 'e\u0301c ', 'écho |'],
    ['in Cyrillic', '|', 'шм ', 'шум |'],
    ['with punctuation', '|', 'w/ ', 'with |'],
  ])('expands a shortcut %s', (_name, markedText, keys, expected) => {
    expect(typeKeys(markedText, keys)).toBe(expected);
  });

  it.each(['PB ', 'upb ', 'épb ', 'ашм ', 'pb. ', "l'om "])(
    'does not expand %j',
    keys => {
      expect(typeKeys('|', keys)).toBe(`${keys}|`);
    },
  );

  it('does not expand the last word of an expansion', () => {
    expect(typeKeys('|take', 'om  ')).toBe('off mic  |take');
  });

  it('does not expand past the length limit of a note', () => {
    const note = `${'x'.repeat(1990)} pb`;
    expect(expandAbbreviation(note, `${note} `, ABBREVIATIONS)).toBeNull();
  });

  const noteArbitrary = fc
    .array(fc.constantFrom('pb', 'om', 'good', 'b', 'шм', ''))
    .map(words => words.join(' '));

  it('expands nothing after a deletion', () => {
    fc.assert(
      fc.property(
        noteArbitrary,
        fc.nat(30),
        fc.integer({min: 1, max: 5}),
        (note, index, count) => {
          expect(
            expandAbbreviation(
              note,
              note.slice(0, index) + note.slice(index + count),
              ABBREVIATIONS,
            ),
          ).toBeNull();
        },
      ),
    );
  });

  it('preserves the text around the cursor', () => {
    fc.assert(
      fc.property(noteArbitrary, noteArbitrary, (before, after) => {
        expect(typeKeys(`${before} |${after}.`, 'pb ')).toBe(
          `${before} plane overhead, bad |${after}.`,
        );
      }),
    );
  });
});

describe('insertExpansion', () => {
  it('separates the expansion from the words around it', () => {
    expect(insertExpansion('Good take', 4, 'off mic')).toEqual({
      text: 'Good off mic take',
      cursorIndex: 13,
    });
  });

  it('returns null past the length limit of a note', () => {
    expect(insertExpansion('x'.repeat(1999), 0, 'off mic')).toBeNull();
  });
});
