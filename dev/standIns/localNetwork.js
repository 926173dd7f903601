import {
  createFakeTimecodeNetwork,
  ENCODER_ANNOUNCEMENTS,
  MASTER_ANNOUNCEMENT,
} from '../../test/fakes/timecodeNetwork';
import {createPreviewVideoView} from './VideoView';

const SILENT_DEVICE_ID = 'TC-0601';
const SAMPLE_DEVICES = [
  {id: 'TC-0412', name: 'A camera', battery: 82, jamStartedAtMs: 0},
  {id: 'TC-0418', name: 'B camera', battery: 64, offsetFrames: -3},
  {id: SILENT_DEVICE_ID, name: 'Crash cam', battery: 47, frameRate: '24'},
  {id: 'TC-0533', name: 'Slate', battery: 12, jamStartedAtMs: 0},
  {id: 'TC-0207', name: 'Sound bag', battery: 91, jamStartedAtMs: 0},
  {id: 'TC-0350', name: 'Video village', battery: null, jamStartedAtMs: 0},
];

/** The `services` of the Timecode and Video tabs, and the `fakes` below them. */
export function createPreviewLocalNetwork({faults}) {
  const {services, fakes} = createFakeTimecodeNetwork({
    devices: SAMPLE_DEVICES,
  });
  const {bonjour, masterUnit, udp} = fakes;
  let isRtspSupported = true;

  faults.registerFault('deviceSilent', 'Timecode device silent', isOn =>
    masterUnit.setDeviceSilent(SILENT_DEVICE_ID, isOn),
  );
  faults.registerFault('masterSilent', 'Master unit silent', isOn => {
    masterUnit.isSilent = isOn;
  });
  faults.registerFault(
    'masterIgnoresCommands',
    'Master unit ignores commands',
    isOn => {
      masterUnit.isIgnoringCommands = isOn;
    },
  );
  faults.registerFault('localNetworkDenied', 'Local network denied', isOn => {
    bonjour.isDenied = isOn;
    udp.isBlocked = isOn;
  });
  faults.registerFault('nothingAnnounced', 'Discovery finds nothing', isOn =>
    [MASTER_ANNOUNCEMENT, ...ENCODER_ANNOUNCEMENTS].forEach(
      isOn ? bonjour.removeAnnouncement : bonjour.addAnnouncement,
    ),
  );
  faults.registerFault('rtspUnsupported', 'No RTSP, as on iOS', isOn => {
    isRtspSupported = !isOn;
  });

  return {
    fakes,
    services: {
      ...services,
      canPlayRtsp: () => isRtspSupported,
      VideoView: createPreviewVideoView({faults}),
    },
  };
}
