import {useNavigation} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

/** The full-screen state of a tab. It hides the tab bar, and Android's back button ends it. */
export default function useFullScreen() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: {display: isFullScreen ? 'none' : 'flex'},
    });
  }, [isFullScreen, navigation]);

  // The recording bar can open another tab.
  useEffect(
    () => navigation.addListener('blur', () => setIsFullScreen(false)),
    [navigation],
  );

  useEffect(() => {
    if (isFullScreen && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsFullScreen(false);
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFullScreen]);

  return {isFullScreen, toggleFullScreen: () => setIsFullScreen(!isFullScreen)};
}
