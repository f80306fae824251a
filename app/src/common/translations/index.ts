import { I18n } from 'i18n-js';

import en from './en.json';

/** Dotted paths to each string. A set of plural forms counts as one string. */
type KeysOf<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeysOf<typeof en>;

const i18n = new I18n({ en });

export const t = (key: TranslationKey, values?: Record<string, string | number>): string =>
  i18n.t(key, values);
