import { errorsStrings } from './en/errors';
import { translate } from './translate';

type FieldError = { code: keyof typeof errorsStrings.fields; limit?: number; value?: string };

function isLimitCode(code: string): code is keyof typeof errorsStrings.fieldsWithLimit {
  return code in errorsStrings.fieldsWithLimit;
}

/** Returns the message for one entry of a 422 response's `fields`, or for the same local check. */
export function translateFieldError({ code, limit, value }: FieldError): string {
  if (code === 'duplicate' && value) return translate('errors.duplicateValue', { value });
  if (isLimitCode(code) && limit !== undefined) {
    return translate(`errors.fieldsWithLimit.${code}`, { limit });
  }
  return translate(`errors.fields.${code}`);
}
