import {useNavigation} from '@react-navigation/native';
import Header from '../Header';
import Screen from '../Screen';

/** A Screen with a title and a back button. */
export default function StackScreen({title, headerActions, children}) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack}>
        {headerActions}
      </Header>
      {children}
    </Screen>
  );
}
