import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  CLOUD_FAILURE,
  getCloudFailureMessage,
} from '../domain/delivery/cloudFailure';
import {connectAccount} from '../stores/slices/delivery/accountThunks';
import useSettings from './useSettings';

const UNREACHABLE_MESSAGE =
  'Server not reachable. Check the address and your connection.';

/** `failureMessage` describes a failure that belongs to no single field. */
export default function useSignInForm({uploadDayId, onSignedIn}) {
  const dispatch = useDispatch();
  const {serverAddress, cloudEmail} = useSettings().settings;
  const form = useForm({
    defaultValues: {serverAddress, email: cloudEmail, password: ''},
  });
  const {errors, isSubmitting} = form.formState;

  function showFailure(failure) {
    const message =
      failure === CLOUD_FAILURE.noConnection
        ? UNREACHABLE_MESSAGE
        : getCloudFailureMessage(failure);
    const fieldName =
      failure === CLOUD_FAILURE.wrongCredentials ? 'password' : 'root';
    form.setError(fieldName, {message});
  }

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    try {
      await dispatch(connectAccount({...values, uploadDayId}));
      // The form appears again after a disconnect.
      form.reset({...values, email: '', password: ''});
      onSignedIn();
    } catch (error) {
      showFailure(error.failure);
    }
  });

  return {form, isSubmitting, failureMessage: errors.root?.message, submitForm};
}
