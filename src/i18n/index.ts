export { translateFieldError } from './field-errors';
export * from './format';
export { translate, type TranslationKey } from './translate';
