import {joinDetails} from '../../../../domain/formats';
import {formatFrameRate} from '../../../../domain/frameRates';
import MenuSheet from '../../../common/MenuSheet';

const JAM_ON_ITEM = {
  icon: 'sync',
  title: 'Turn on continuous jam',
  subtitle: 'It follows the master unit.',
};
const JAM_OFF_ITEM = {
  icon: 'sync-off',
  title: 'Turn off continuous jam',
  subtitle: 'It keeps running on its own clock.',
};

export default function DeviceMenu({isVisible, device, onSetJam, onClose}) {
  const isJamOff = device.jamState === 'off';
  return (
    <MenuSheet
      isVisible={isVisible}
      title={device.name}
      subtitle={joinDetails(device.id, formatFrameRate(device.frameRate))}
      items={[
        {
          ...(isJamOff ? JAM_ON_ITEM : JAM_OFF_ITEM),
          onPress: () => onSetJam(device.id, isJamOff),
        },
      ]}
      onClose={onClose}
    />
  );
}
