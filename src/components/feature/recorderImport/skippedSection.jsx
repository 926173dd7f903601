import SkippedFileRow from './SkippedFileRow';

/** Returns the CardList section that lists each skipped file with its reason. */
export function createSkippedSection(skippedFiles) {
  return {
    title: 'Can’t be imported',
    values: skippedFiles,
    renderValue: file => <SkippedFileRow {...file} />,
  };
}
