import {useSelector} from 'react-redux';
import TabScreen from '../../components/feature/projects/TabScreen';
import LinkBanner from '../../components/feature/recorder/LinkBanner';
import {selectLinkStatus} from '../../stores/slices/recorder/selectors';
import ConnectionView from './ConnectionView';
import styles from './Recorder.style';
import RemoteView from './RemoteView';

export default function RecorderScreen() {
  const {bridge, connection, recorder} = useSelector(selectLinkStatus);
  return (
    <TabScreen>
      {recorder ? (
        <RemoteView
          bridge={bridge}
          connection={connection}
          recorder={recorder}
        />
      ) : (
        <>
          <LinkBanner style={styles.banner} />
          <ConnectionView />
        </>
      )}
    </TabScreen>
  );
}
