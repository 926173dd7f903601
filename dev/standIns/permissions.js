import {createPermissions} from '../../src/services/permissions';
import {createFakePermissionLibrary} from '../../test/fakes/permissionLibrary';

const FAULT_LABELS = {
  microphone: 'Microphone permission denied',
  bluetooth: 'Bluetooth permission denied',
};

/** Grants each request, unless the fault `microphoneDenied` or `bluetoothDenied` is on. */
export function createPreviewPermissions({faults}) {
  const library = createFakePermissionLibrary();
  for (const [name, label] of Object.entries(FAULT_LABELS)) {
    faults.registerFault(`${name}Denied`, label, isOn => {
      library.statuses[name] = isOn ? 'denied' : 'granted';
      // AppState reports 'active', as it does on return from the system settings.
      document.dispatchEvent(new Event('visibilitychange'));
    });
  }
  return createPermissions({library, platform: library.platform});
}
