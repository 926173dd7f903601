import {ScrollView} from 'react-native';
import useFocusedInputScroll from '../../../hooks/useFocusedInputScroll';
import styles from './style';

/** A padded, centred column that scrolls and keeps the focused field above the keyboard. */
export default function ScrollContent({contentStyle, ...scrollViewProps}) {
  const {scrollViewRef, handleScroll} = useFocusedInputScroll();
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}
