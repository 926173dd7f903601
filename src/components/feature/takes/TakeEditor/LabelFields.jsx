import {useRef} from 'react';
import {View} from 'react-native';
import {formatTakeLabel} from '../../../../domain/formats';
import {getTakeNumberError} from '../../../../domain/validation';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';
import Columns from '../../../common/Columns';
import TextField from '../../../common/TextField';
import ValidatedField from '../../../common/ValidatedField';
import {LABEL_INPUT_PROPS} from '../labelInputProps';
import styles from './style';

const FLAGS = [
  {field: 'circled', label: 'Circled'},
  {field: 'falseStart', label: 'False start'},
  {field: 'wild', label: 'Wild track'},
];

const MAX_LARGE_TEXT_LENGTH = 5;

const getVariant = text =>
  text.length > MAX_LARGE_TEXT_LENGTH ? 'smallStrong' : 'figure';

/** Scene, slate, take number and the three flags. */
export default function LabelFields({
  take,
  isDuplicate,
  isSceneFocused,
  onSave,
}) {
  const slateRef = useRef(null);
  return (
    <>
      <Columns>
        <TextField
          label="Scene"
          value={take.scene}
          autoFocus={isSceneFocused}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => slateRef.current.focus()}
          onChangeText={scene => onSave({scene})}
          {...LABEL_INPUT_PROPS}
          variant={getVariant(take.scene)}
        />
        <TextField
          ref={slateRef}
          label="Slate"
          value={take.slate}
          onChangeText={slate => onSave({slate})}
          {...LABEL_INPUT_PROPS}
          variant={getVariant(take.slate)}
        />
        <ValidatedField
          label="Take"
          value={String(take.take)}
          inputMode="numeric"
          getError={getTakeNumberError}
          onSave={text => onSave({take: Number(text)})}
          {...LABEL_INPUT_PROPS}
        />
      </Columns>
      {isDuplicate && (
        <Banner
          message={`Another take of this day is also ${formatTakeLabel(take)}. Both are saved.`}
        />
      )}
      <View style={styles.flags}>
        {FLAGS.map(({field, label}) => (
          <Chip
            key={field}
            label={label}
            isSelected={take[field]}
            style={styles.flag}
            onPress={() => onSave({[field]: !take[field]})}
          />
        ))}
      </View>
    </>
  );
}
