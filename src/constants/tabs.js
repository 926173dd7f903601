/** The icon of each tab, in default order. A key is also the tab's label and route name. */
export const TAB_ICONS = {
  Report: 'clipboard-text-outline',
  Documents: 'file-document-outline',
  Recorder: 'record-circle-outline',
  Timecode: 'timer-outline',
  Video: 'video-outline',
};

export const TAB_NAMES = Object.keys(TAB_ICONS);
