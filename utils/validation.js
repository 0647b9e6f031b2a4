import * as yup from 'yup';
import limits from './api/generated/limits.json';

/** Text length as the server counts it. `String.length` counts most emoji twice. */
export function countCodePoints(text) {
  return [...text].length;
}

/** A trimmed string within the `maxLength` of the named schema in server/openapi.yaml. */
export function createTextSchema(schemaName) {
  const maxLength = limits.maxLength[schemaName];
  return yup
    .string()
    .trim()
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer`,
      (text) => countCodePoints(text ?? '') <= maxLength,
    );
}

export const displayNameSchema = createTextSchema('DisplayName').required('Enter your name');

export const displayNameFormSchema = yup.object({ displayName: displayNameSchema });
