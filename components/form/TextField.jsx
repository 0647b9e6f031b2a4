import { useField } from 'formik';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../../utils/theme';
import { countCodePoints } from '../../utils/validation';
import FieldFrame from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

const COUNTER_THRESHOLD = 0.8;

/** A text input bound to the formik field `name`. It shows a counter near `lengthLimit`. */
export default function TextField({ name, label, hint, lengthLimit, style, ...inputProps }) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [{ value }, { error, touched }, { setValue }] = useField(name);

  const length = countCodePoints(value);
  const isNearLimit = length >= lengthLimit * COUNTER_THRESHOLD;
  const visibleError = touched || length > lengthLimit ? error : undefined;

  return (
    <FieldFrame
      label={label}
      hint={isNearLimit ? `${length}/${lengthLimit}` : hint}
      error={visibleError}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={setValue}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.box,
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          visibleError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
