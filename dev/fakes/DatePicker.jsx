import { useState } from 'react';
import { FONTS, RADIUS, SPACING, useTheme } from '../../utils/theme';

export default function DatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onClear,
  onCancel,
  Frame,
  title,
}) {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialDate);
  const style = {
    padding: SPACING.lg,
    border: 0,
    borderRadius: RADIUS.small,
    background: colors.surfaceSecondary,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${FONTS.regular}`,
  };

  return (
    <Frame
      title={title}
      onConfirm={() => onConfirm(value || initialDate)}
      onClear={onClear}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label="Date"
        style={style}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setValue(event.target.value)}
      />
    </Frame>
  );
}
