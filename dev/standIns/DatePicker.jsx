import {colors, fonts, radii, spacing} from '../../src/constants/theme';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.borderSelected}`,
  borderRadius: radii.card,
  background: colors.surface,
  color: colors.text,
  font: `16px ${fonts.regular}`,
};

export default function DatePicker({value, onChange}) {
  function handleChange({target}) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      min="1900-01-01"
      max="2999-12-31"
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={handleChange}
    />
  );
}
