import {useSelector} from 'react-redux';
import useSettings from '../../../../hooks/useSettings';
import ROUTES from '../../../../navigator/config/routeNames';
import {
  ACCOUNT_STATUS,
  selectAccountStatus,
} from '../../../../stores/slices/delivery/selectors';
import LinkRow from '../../../common/LinkRow';

/** The row of Settings that opens the cloud account. */
export default function CloudAccountRow() {
  const {cloudEmail} = useSettings().settings;
  const status = useSelector(selectAccountStatus);
  const subtitles = {
    [ACCOUNT_STATUS.signedOut]: 'Not connected',
    [ACCOUNT_STATUS.connected]: cloudEmail,
    [ACCOUNT_STATUS.expired]: 'Sign-in expired',
  };
  return (
    <LinkRow
      route={ROUTES.CloudAccount}
      icon="cloud-outline"
      title="Cloud account"
      subtitle={subtitles[status]}
    />
  );
}
