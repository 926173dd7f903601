import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Banner from '../../components/common/Banner';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import AccountCard from '../../components/feature/delivery/AccountCard';
import SignInForm from '../../components/feature/delivery/SignInForm';
import TargetDirectorySection from '../../components/feature/delivery/TargetDirectorySection';
import useLayout from '../../hooks/useLayout';
import useSignInForm from '../../hooks/useSignInForm';
import {
  ACCOUNT_STATUS,
  selectAccountStatus,
} from '../../stores/slices/delivery/selectors';
import styles from './CloudAccount.style';

/** With the route parameter `uploadDayId`, a sign-in uploads that day's report and goes back. */
export default function CloudAccountScreen({navigation, route}) {
  const uploadDayId = route.params?.uploadDayId;
  const {isShort} = useLayout();
  const status = useSelector(selectAccountStatus);
  const hasForm = status !== ACCOUNT_STATUS.connected;

  function handleSignedIn() {
    // The user can leave the screen during the request.
    if (uploadDayId && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const signIn = useSignInForm({uploadDayId, onSignedIn: handleSignedIn});
  const submitLabel = uploadDayId ? 'Sign in and upload' : 'Sign in';

  return (
    <StackScreen title="Cloud account">
      <View style={[styles.body, isShort && styles.columns]}>
        <ScrollContent style={styles.body}>
          <AccountCard />
          {hasForm && (
            <SignInForm
              title={
                status === ACCOUNT_STATUS.expired ? 'Sign in again' : 'Account'
              }
              signIn={signIn}
            />
          )}
          <TargetDirectorySection />
        </ScrollContent>
        {hasForm && (
          <View style={isShort && styles.sideColumn}>
            <BottomActions>
              {signIn.failureMessage && (
                <Banner tone="error" message={signIn.failureMessage} />
              )}
              <Button
                label={signIn.isSubmitting ? 'Signing in…' : submitLabel}
                variant="primary"
                isLoading={signIn.isSubmitting}
                onPress={signIn.submitForm}
              />
            </BottomActions>
          </View>
        )}
      </View>
    </StackScreen>
  );
}
