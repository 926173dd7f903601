import {useContext} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ScreenBannerContext} from '../../../context/ScreenBannerContext';
import BackgroundGlow from './BackgroundGlow';
import styles from './style';

/** The root of every screen: background, safe area and keyboard avoidance. */
export default function Screen({edges, hasGlow = true, children}) {
  const banner = useContext(ScreenBannerContext);
  return (
    // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasGlow && <BackgroundGlow />}
      <SafeAreaView edges={edges} style={styles.content}>
        {banner}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
