import {MAX_MAIL_ADDRESS_LENGTH} from '../../../domain/delivery/reportMail';

export const MAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  maxLength: MAX_MAIL_ADDRESS_LENGTH,
};
