import fc from 'fast-check';
import {TAB_NAMES} from '../constants/tabs';
import {hideTab, listHiddenTabs, moveTab, showTab} from './menuTabs';

const editedMenuTabs = fc
  .array(
    fc.tuple(
      fc.constantFrom(hideTab, moveTab, showTab),
      fc.constantFrom(...TAB_NAMES),
      fc.nat(TAB_NAMES.length - 1),
    ),
  )
  .map(edits =>
    edits.reduce(
      (menuTabs, [applyEdit, ...args]) => applyEdit(menuTabs, ...args),
      TAB_NAMES,
    ),
  );

it.each([
  [0, ['Documents', 'Report', 'Video']],
  [2, ['Report', 'Video', 'Documents']],
])('moves a tab to index %i', (targetIndex, expectedTabs) => {
  expect(
    moveTab(['Report', 'Documents', 'Video'], 'Documents', targetIndex),
  ).toEqual(expectedTabs);
});

it('keeps Report visible after any edits', () => {
  fc.assert(
    fc.property(editedMenuTabs, menuTabs => {
      expect(menuTabs).toContain('Report');
    }),
  );
});

it('keeps each tab exactly once, visible or hidden, after any edits', () => {
  fc.assert(
    fc.property(editedMenuTabs, menuTabs => {
      expect([...menuTabs, ...listHiddenTabs(menuTabs)].sort()).toEqual(
        TAB_NAMES.toSorted(),
      );
    }),
  );
});
