import {useContext} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ScreenBannerContext} from '../../../context/ScreenBannerContext';
import useKeyboardLayout from '../../../hooks/useKeyboardLayout';
import BackgroundGlow from './BackgroundGlow';
import styles from './style';

const ALL_EDGES = ['top', 'right', 'bottom', 'left'];

/** The root of every screen: background, safe area and keyboard avoidance. */
export default function Screen({edges = ALL_EDGES, hasGlow = true, children}) {
  const banner = useContext(ScreenBannerContext);
  const {isOpen, isOpenedByOverlay} = useKeyboardLayout();
  // The keyboard's padding includes the bottom inset.
  const insetEdges =
    isOpen && !isOpenedByOverlay
      ? edges.filter(edge => edge !== 'bottom')
      : edges;
  return (
    // Android needs padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isOpenedByOverlay}
      style={styles.screen}>
      {hasGlow && <BackgroundGlow />}
      <SafeAreaView edges={insetEdges} style={styles.content}>
        {banner}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
