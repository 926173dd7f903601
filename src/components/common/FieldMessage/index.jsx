import {formatNumber} from '../../../domain/formats';
import useAnnouncement from '../../../hooks/useAnnouncement';
import Text from '../Text';

/** The line under a field: its error, else the length limit once reached, else its hint. */
export default function FieldMessage({
  error,
  hint,
  value = '',
  maxLength,
  style,
}) {
  const isAtLimit = value.length >= maxLength;
  const alertMessage =
    error ||
    (isAtLimit && `That’s the limit: ${formatNumber(maxLength)} characters.`);
  useAnnouncement(alertMessage);
  if (alertMessage) {
    return (
      <Text
        role="alert"
        variant="caption"
        color={error ? 'error' : 'warning'}
        style={style}>
        {alertMessage}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary" style={style}>
      {hint}
    </Text>
  ) : null;
}
