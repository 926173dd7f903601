import {getEncoderAddressError} from '../../../../domain/encoderAddress';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import {ADDRESS_INPUT_PROPS} from '../../network/addressInputProps';

export default function EncoderSheet({
  currentAddress = '',
  onConnect,
  ...sheetProps
}) {
  return (
    <FormSheet
      title="Connect an encoder"
      submitLabel="Connect"
      defaultValues={{address: currentAddress}}
      onSubmit={({address}) => onConnect(address)}
      {...sheetProps}>
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        name="address"
        label="Encoder address"
        placeholder="192.168.1.20"
        hint="Its IP address, or the full HLS or RTSP address of its stream."
        autoFocus
        getError={getEncoderAddressError}
      />
    </FormSheet>
  );
}
