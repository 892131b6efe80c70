export * from './format';
export { translate, type TranslationKey } from './translate';
