import useServices from '../../../../hooks/useServices';
import Banner from '../../../common/Banner';

export default function LocalNetworkBanner() {
  const {permissions} = useServices();
  return (
    <Banner
      icon="wifi-lock"
      message="Local network access is off"
      action={{label: 'Settings', onPress: permissions.openSettings}}
    />
  );
}
