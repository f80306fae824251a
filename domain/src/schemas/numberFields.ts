import Big from 'big.js';
import { number, type TestContext } from 'yup';

import { formatSetting } from '../format';
import { visibleText } from './textFields';
import { typedNumbers, type TypedUnit } from './typedNumbers';

interface NumberRules {
  unit?: TypedUnit;
  least: number;
  most: number;
  example: number;
}

const UNIT_SIGNS: Record<TypedUnit, string> = {
  pence: 'p',
  percent: '%',
  celsius: ' °C',
  none: '',
};

/** An optional number, sent as one or typed as people type it. Blank text counts as left out. */
export function numberField(noun: string, { unit = 'none', least, most, example }: NumberRules) {
  const show = (value: number) => formatSetting(value) + UNIT_SIGNS[unit];
  const outOfBounds = `The ${noun} must be between ${formatSetting(least)} and ${show(most)}.`;

  function meaningsOf(typed: unknown): number[] {
    const meanings = typeof typed === 'string' ? typedNumbers(typed, unit) : [];
    const possible = meanings.filter((value) => value >= least && value <= most);
    return possible.length > 0 ? possible : meanings.slice(0, 1);
  }

  return number()
    .transform((_coerced, typed: unknown) => {
      if (typeof typed === 'string' && !visibleText(typed)) return undefined;
      const meanings = meaningsOf(typed);
      return meanings.length === 1 ? meanings[0] : typed;
    })
    .typeError(({ originalValue }) =>
      meaningsOf(originalValue).length > 1
        ? `The comma in the ${noun} could mark decimals or thousands. Use a point, or leave it out.`
        : `Enter the ${noun} as a number, such as ${show(example)}.`,
    )
    .min(least, outOfBounds)
    .max(most, outOfBounds);
}

/** A test for pence, which bills often print as pounds. */
export const notPounds =
  (isSuspect: (pence: number, typed: unknown) => boolean) =>
  (pence: number | null | undefined, { originalValue, createError }: TestContext) => {
    if (!pence || pence < 0 || !isSuspect(pence, originalValue)) return true;
    const meant = new Big(pence).times(100).toFixed();
    return createError({ message: `That looks like pounds. Enter it in pence: ${meant}.` });
  };
