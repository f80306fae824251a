import Big from 'big.js';

import { visibleText } from './textFields';

/** What may follow a number of each kind, once its spaces are gone. */
const UNIT_ENDINGS = {
  pence: /(p|pence)?((\/|per|a)(kwh|unit|day))?$/,
  percent: /(%|percent)?$/,
  celsius: /(°|o|deg|degrees?)?(c|celsius)?$/,
  none: /$/,
};
export type TypedUnit = keyof typeof UNIT_ENDINGS;

const LONGEST = 40;
const DASHES = /[\u2010-\u2015\u2212]/g;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const WITH_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Every number that the text could mean: none if it is not a number, and two for the likes of
 * "1,250", whose comma may mark either decimals or thousands. "£0.30" is 30 pence.
 */
export function typedNumbers(typed: string, unit: TypedUnit = 'none'): number[] {
  const spaced = visibleText(typed).normalize('NFKC').toLowerCase();
  if (spaced.length > LONGEST || /\d\s+\d/.test(spaced)) return [];

  const text = spaced.replace(/\s/g, '').replace(DASHES, '-').replace(/^\+/, '');
  const inPounds = unit === 'pence' && /^£[\d.,]+($|\/|per|a)/.test(text);
  const digits = text.slice(inPounds ? 1 : 0).replace(UNIT_ENDINGS[unit], '');

  const meanings = [
    ...(DECIMAL.test(digits) ? [digits.replace(',', '.')] : []),
    ...(WITH_THOUSANDS.test(digits) ? [digits.replace(/,/g, '')] : []),
  ];
  // Adding nothing turns "-0" into 0.
  return meanings.map((meaning) => new Big(meaning).times(inPounds ? 100 : 1).toNumber() + 0);
}
