import {FormProvider} from 'react-hook-form';
import {getMailAddressError} from '../../../../domain/delivery/reportMail';
import {getServerAddressError} from '../../../../domain/delivery/serverAddress';
import {FormSubmitContext} from '../../../common/Form/FormSubmitContext';
import FormTextField from '../../../common/Form/FormTextField';
import Section from '../../../common/Section';
import {ADDRESS_INPUT_PROPS} from '../../network/addressInputProps';
import {MAIL_INPUT_PROPS} from '../mailInputProps';
import PasswordField from './PasswordField';

const getAddressError = text =>
  getServerAddressError(text, {isDebugBuild: __DEV__});

/** The fields of `signIn`, which is the result of `useSignInForm`. */
export default function SignInForm({title, signIn}) {
  const {form, isSubmitting, submitForm} = signIn;
  return (
    <FormProvider {...form}>
      <FormSubmitContext value={submitForm}>
        <Section
          title={title}
          footnote="Whoever runs your production’s server gives you these.">
          <FormTextField
            {...ADDRESS_INPUT_PROPS}
            name="serverAddress"
            nextName="email"
            label="Server address"
            placeholder="reports.example.com"
            returnKeyType="next"
            readOnly={isSubmitting}
            getError={getAddressError}
          />
          <FormTextField
            {...MAIL_INPUT_PROPS}
            name="email"
            nextName="password"
            label="Mail address"
            autoComplete="username"
            readOnly={isSubmitting}
            getError={getMailAddressError}
          />
          <PasswordField isReadOnly={isSubmitting} />
        </Section>
      </FormSubmitContext>
    </FormProvider>
  );
}
