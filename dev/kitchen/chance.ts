import { createHash } from 'node:crypto';

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

/** Gives a number from `least` up to `most`. */
export type Chance = (least: number, most: number) => number;

/** The same name always gives the same numbers. */
export function seededChance(name: string): Chance {
  const digest = createHash('sha256').update(name).digest();
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32LE(at)));
  return (least, most) => least + (most - least) * uniformFloat64(generator);
}
