import {TAB_NAMES} from '../constants/tabs';

// `menuTabs` lists the names of the visible tabs, in order.

export const REQUIRED_TAB_NAME = 'Report';

export function listHiddenTabs(menuTabs) {
  return TAB_NAMES.filter(tabName => !menuTabs.includes(tabName));
}

export function hasDefaultTabs(menuTabs) {
  return TAB_NAMES.every((tabName, index) => menuTabs[index] === tabName);
}

/** Returns the list with `tabName` at its end. */
export function showTab(menuTabs, tabName) {
  return menuTabs.includes(tabName) ? menuTabs : [...menuTabs, tabName];
}

export function hideTab(menuTabs, tabName) {
  return menuTabs.filter(
    name => name !== tabName || name === REQUIRED_TAB_NAME,
  );
}

/** Returns the list with `tabName` at `targetIndex`. */
export function moveTab(menuTabs, tabName, targetIndex) {
  const otherTabs = menuTabs.filter(name => name !== tabName);
  return [
    ...otherTabs.slice(0, targetIndex),
    tabName,
    ...otherTabs.slice(targetIndex),
  ];
}
