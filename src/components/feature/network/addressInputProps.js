import {MAX_ADDRESS_LENGTH} from '../../../domain/networkAddress';

/** The props of any field in which a network address is typed. */
export const ADDRESS_INPUT_PROPS = {
  variant: 'mono',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_ADDRESS_LENGTH,
  returnKeyType: 'go',
};
