import {View} from 'react-native';
import {spacing} from '../../../../constants/theme';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

/** Draws the path of a PDF as nested directories. */
export default function PathTree({path}) {
  const segments = path.split('/');
  return (
    <View
      accessible
      role="img"
      aria-label={`Example: ${path}`}
      style={styles.tree}>
      <Text variant="overline" color="textSecondary">
        Example
      </Text>
      {segments.map((segment, depth) => {
        const isFile = depth === segments.length - 1;
        return (
          <View
            key={depth}
            style={[styles.entry, {marginLeft: depth * spacing.md}]}>
            <Icon
              name={isFile ? 'file-pdf-box' : 'folder-outline'}
              size={20}
              color={isFile ? 'accent' : 'textSecondary'}
            />
            <Text
              variant="small"
              color={isFile ? 'textAccent' : 'text'}
              style={styles.name}>
              {segment}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
