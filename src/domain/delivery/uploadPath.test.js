import fc from 'fast-check';
import {buildDay, buildProject} from '../../../test/builders';
import {getTargetDirectoryError, getUploadPath} from './uploadPath';

const project = buildProject({id: '0b7e4d52-91c3-4a6f-8d20-5e71c43f2a9c'});
const day = buildDay({dayNumber: 12});
const PROJECT_PATH =
  'Night Run (3F2A9C)/Night Run - Day 12 - 2027-01-09 - Sound Report.pdf';

/** The rules of server/app/storage/paths.py. */
function expectValidOnServer(path) {
  const segments = path.normalize('NFC').split('/');
  expect(Buffer.byteLength(path)).toBeLessThanOrEqual(768);
  expect(segments.length).toBeLessThanOrEqual(16);
  for (const segment of segments) {
    expect(Buffer.byteLength(segment)).toBeLessThanOrEqual(255);
    expect(segment).not.toMatch(
      /^\s*\.{0,2}\s*$|[\\\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u,
    );
  }
}

it.each([
  ['Sound Reports', 'Sound Reports/'],
  ['/Post // Sound /', 'Post/Sound/'],
  ['Post\\Звук', 'Post/Звук/'],
  ['', ''],
])('puts the report below the directory %j', (directory, expectedPrefix) => {
  expect(getUploadPath({directory, project, day})).toBe(
    expectedPrefix + PROJECT_PATH,
  );
});

it('gives projects of the same name different paths', () => {
  const otherProject = {...project, id: '7c1d9e30-22ab-4f58-b6e4-90d3a8514b07'};
  expect(getUploadPath({directory: '', project: otherProject, day})).not.toBe(
    PROJECT_PATH,
  );
});

it.each([
  ['../Other', /more than dots/],
  ['Post/ . ', /more than dots/],
  ['C:/Reports', /can’t contain/],
  ['Sound\nReports', /can’t contain/],
  ['a/'.repeat(11), /at most 10 folders/],
  ['夜'.repeat(86), /too long/],
])('rejects the directory %j', (directory, expectedMessage) => {
  expect(getTargetDirectoryError(directory)).toMatch(expectedMessage);
});

it('stays within the limits of the server with the longest names', () => {
  expectValidOnServer(
    getUploadPath({
      directory: '夜'.repeat(85),
      project: {...project, name: '夜'.repeat(100)},
      day: {...day, dayNumber: 9999},
    }),
  );
});

it('builds a valid path from any project name and accepted directory', () => {
  const anyText = fc.oneof(
    fc.string(),
    fc.string({unit: 'binary', maxLength: 100}),
  );
  fc.assert(
    fc.property(anyText, anyText, (directory, name) => {
      fc.pre(getTargetDirectoryError(directory) === null);
      expectValidOnServer(
        getUploadPath({directory, project: {...project, name}, day}),
      );
    }),
  );
});
