import {View} from 'react-native';
import {
  getCastPrimaryName,
  getCastSecondaryName,
} from '../../../../domain/cast';
import ListRow from '../../../common/ListRow';
import Text from '../../../common/Text';
import styles from './style';

/** A ListRow for a member from `useCast`. */
export default function CastRow({castMember, ...rowProps}) {
  const primaryName = getCastPrimaryName(castMember);
  return (
    <ListRow
      title={primaryName}
      subtitle={getCastSecondaryName(castMember)}
      leading={
        <View
          aria-hidden
          style={[styles.avatar, {backgroundColor: castMember.color}]}>
          <Text
            variant="smallStrong"
            color="textOnAccent"
            allowFontScaling={false}>
            {[...primaryName].slice(0, 2).join('').toUpperCase()}
          </Text>
        </View>
      }
      {...rowProps}
    />
  );
}
