import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {getSignInFailureMessage} from '../domain/delivery/cloudFailure';
import {connectAccount} from '../stores/slices/delivery/accountThunks';
import useSettings from './useSettings';

/** `failureMessage` says why the last request failed. */
export default function useSignInForm({uploadDayId, onSignedIn}) {
  const dispatch = useDispatch();
  const {serverAddress, cloudEmail} = useSettings().settings;
  const form = useForm({
    defaultValues: {serverAddress, email: cloudEmail, password: ''},
  });
  const {errors, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    try {
      await dispatch(connectAccount({...values, uploadDayId}));
      // The form appears again after a disconnect.
      form.reset({...values, email: '', password: ''});
      onSignedIn();
    } catch (error) {
      form.setError('root', {message: getSignInFailureMessage(error.failure)});
    }
  });

  return {form, isSubmitting, failureMessage: errors.root?.message, submitForm};
}
