import { I18n } from 'i18n-js';

import { en } from './en';

type PluralForms = { zero?: string; one: string; other: string };

type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPath<typeof en>;

type TranslationParams = Record<string, string | number>;

const i18n = new I18n({ en });

// The default interpolation makes one pass per placeholder, which would expand "%{...}" inside a
// user-supplied value.
i18n.interpolate = (_i18n, message, params) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(params[name] ?? placeholder),
  );

/** Returns the string at `key`. `params` fills `%{name}` placeholders; `count` selects a plural. */
export function translate(key: TranslationKey, params?: TranslationParams): string {
  return i18n.t(key, params);
}
