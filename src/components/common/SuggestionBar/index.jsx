import {ScrollView} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** A scrolling row of chips that insert text. `suggestions` is `[{text, prefix?}]`. */
export default function SuggestionBar({
  suggestions,
  style,
  contentStyle,
  onSelect,
}) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, style]}
      contentContainerStyle={[styles.content, contentStyle]}>
      {suggestions.map(({text, prefix}) => (
        <Touchable
          key={prefix ?? text}
          label={`Use ${text}`}
          onPress={() => onSelect(text)}
          style={styles.chip}>
          {prefix && (
            <Text variant="monoBold" color="textAccent" style={styles.prefix}>
              {prefix}
            </Text>
          )}
          <Text
            variant="small"
            color={prefix ? 'textSecondary' : 'text'}
            numberOfLines={1}
            style={styles.text}>
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
