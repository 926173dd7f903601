import {View} from 'react-native';
import {formatCount} from '../../../../domain/formats';
import useAnnouncement from '../../../../hooks/useAnnouncement';
import useLayout from '../../../../hooks/useLayout';
import Button from '../../../common/Button';
import Chip from '../../../common/Chip';
import SearchField from '../../../common/SearchField';
import Text from '../../../common/Text';
import styles from './style';

const FILTERS = [
  {key: 'isWholeProject', label: 'All days'},
  {key: 'isCircledOnly', label: 'Circled'},
  {key: 'isWildOnly', label: 'Wild'},
];

export default function TakeSearchBar({
  criteria,
  resultCount,
  onChange,
  onClose,
}) {
  const {isShort} = useLayout();
  const countLabel = formatCount(resultCount, 'take');
  useAnnouncement(countLabel);
  return (
    <View style={[styles.bar, isShort && styles.singleLineBar]}>
      <View style={[styles.line, isShort && styles.fill]}>
        <SearchField
          label="Search"
          placeholder="Scene, note, file, track or cast"
          autoFocus
          value={criteria.query}
          onChangeText={query => onChange({query})}
          style={styles.fill}
        />
        <Button label="Done" variant="link" onPress={onClose} />
      </View>
      <View style={[styles.line, styles.filters]}>
        {FILTERS.map(({key, label}) => (
          <Chip
            key={key}
            label={label}
            isSelected={criteria[key]}
            onPress={() => onChange({[key]: !criteria[key]})}
          />
        ))}
        <Text
          variant="caption"
          color="textSecondary"

          style={styles.count}>
          {countLabel}
        </Text>
      </View>
    </View>
  );
}
