import {useNavigation} from '@react-navigation/native';
import ListRow from '../ListRow';

/** A ListRow that opens the screen named `route`. */
export default function LinkRow({route, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      onPress={() => navigation.navigate(route)}
      {...rowProps}
    />
  );
}
