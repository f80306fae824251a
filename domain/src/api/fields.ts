import { z } from 'zod';

export const id = z.uuid();
export const time = z.iso.datetime();
export const date = z.iso.date().describe("A date on the site's own calendar");
export const pence = z.int().nullable().describe('Including VAT; null until the site has a tariff');
export const measure = z.number().nullable();
