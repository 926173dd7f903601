import {LOAD_FAILURE} from '../../../../stores/persistence/LoadError';

export default {
  [LOAD_FAILURE.readFailed]: {
    icon: 'database-alert-outline',
    title: 'Can’t read your projects',
    message:
      'Storage reported an error. If Retry doesn’t help, free up space and restart the device.',
  },
  [LOAD_FAILURE.timeout]: {
    icon: 'database-clock-outline',
    title: 'Storage isn’t responding',
    message:
      'Your projects will open as soon as it does. If Retry doesn’t help, restart the device.',
  },
  [LOAD_FAILURE.invalidData]: {
    icon: 'database-alert-outline',
    title: 'Some saved data is damaged',
    message:
      'Your projects can’t open without it. If Retry doesn’t help, restart the device. A backup of the device may hold an earlier copy.',
  },
  [LOAD_FAILURE.migrationFailed]: {
    icon: 'database-sync-outline',
    title: 'Can’t update your projects',
    message:
      'They couldn’t be converted for this version of Tailslate. If Retry doesn’t help, check for a newer version.',
  },
  [LOAD_FAILURE.newerVersion]: {
    icon: 'update',
    title: 'Update Tailslate',
    message:
      'Your projects were saved by a newer version of Tailslate. Install the latest version to open them.',
  },
};
