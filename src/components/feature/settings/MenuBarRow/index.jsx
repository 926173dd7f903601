import ROUTES from '../../../../navigator/config/routeNames';
import LinkRow from '../../../common/LinkRow';

export default function MenuBarRow() {
  return (
    <LinkRow
      icon="dock-bottom"
      title="Menu bar"
      subtitle="Which tabs show, and their order"
      route={ROUTES.MenuBar}
    />
  );
}
