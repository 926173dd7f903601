import {useSelector} from 'react-redux';
import Banner from '../../components/common/Banner';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import AccountCard from '../../components/feature/delivery/AccountCard';
import SignInForm from '../../components/feature/delivery/SignInForm';
import TargetDirectorySection from '../../components/feature/delivery/TargetDirectorySection';
import useSignInForm from '../../hooks/useSignInForm';
import {
  ACCOUNT_STATUS,
  selectAccountStatus,
} from '../../stores/slices/delivery/selectors';

/** With the route parameter `uploadDayId`, a sign-in uploads that day's report and goes back. */
export default function CloudAccountScreen({navigation, route}) {
  const uploadDayId = route.params?.uploadDayId;
  const isConnected =
    useSelector(selectAccountStatus) === ACCOUNT_STATUS.connected;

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
      <ScrollContent>
        <AccountCard />
        {!isConnected && <SignInForm signIn={signIn} />}
        <TargetDirectorySection />
      </ScrollContent>
      {!isConnected && (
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
      )}
    </StackScreen>
  );
}
