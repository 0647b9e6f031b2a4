import limits from '../../utils/api/generated/limits.json';
import TextField from './TextField';

/** The user's name, bound to the formik field `displayName`. */
export default function DisplayNameField(inputProps) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      lengthLimit={limits.maxLength.DisplayName}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      {...inputProps}
    />
  );
}
