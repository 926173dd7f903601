import {memo} from 'react';
import {View} from 'react-native';
import styles from './style';

/** One bar for each of `levels` (0 to 100, oldest first). The oldest bars are clipped. */
function LevelHistory({levels, isActive}) {
  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(levels.at(-1))}
      style={styles.history}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isActive && styles.activeBar,
            {height: `${level}%`},
          ]}
        />
      ))}
    </View>
  );
}

export default memo(LevelHistory);
