import { string } from 'yup';

const MAX_NAME_LENGTH = 100;

/** Zero-width spaces and direction marks, which arrive unseen with pasted text. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** Control characters other than a line break, and half an emoji. */
const UNSTORABLE = /[^\n -~\u00a0-\ud7ff\ue000-\u{10ffff}]/u;

export const visibleText = (typed: string): string => typed.replace(INVISIBLE, '').trim();

/** Trimmed text that the database can hold, cleaned further by `tidy`. */
export const typedText = (noun: string, tidy: (text: string) => unknown = (text) => text) =>
  string()
    .transform((_coerced, typed: unknown) =>
      typeof typed === 'string' || typeof typed === 'number'
        ? tidy(visibleText(String(typed)))
        : typed,
    )
    .typeError(`The ${noun} must be text.`)
    .test(
      'storable',
      `The ${noun} holds a hidden character. Type it again rather than pasting it.`,
      (text) => !text || !UNSTORABLE.test(text),
    );

/** Optional free text. It is kept to one line unless `multiline` is set. */
export const textField = (noun: string, maxLength: number, { multiline = false } = {}) =>
  typedText(noun, (text) =>
    text
      .normalize('NFC')
      .replace(/\r\n?/g, '\n')
      .replace(multiline ? /[^\S\n]+/g : /\s+/g, ' '),
  ).max(maxLength, `Keep the ${noun} to ${maxLength} characters or fewer.`);

export const nameField = (noun = 'name') =>
  textField(noun, MAX_NAME_LENGTH).required(`Enter the ${noun}.`);

export const choiceField = <Choice extends string>(noun: string, choices: readonly Choice[]) =>
  typedText(noun, (text) => text.toLowerCase().replace(/[\s-]+/g, '_') || undefined)
    .oneOf(choices, `The ${noun} must be one of ${choices.join(', ')}.`)
    .required(`Choose the ${noun}.`);
