import { useState } from 'react';

const minSearchableCount = 12;

/** Removes case, accents and apostrophes, so that "chefs cafe" matches "Chef’s Café". */
const normaliseText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Filters `items` by the text of a search box, which only a long list has. */
export function useSearch<Item>(items: readonly Item[], getText: (item: Item) => string) {
  const [value, onChange] = useState('');
  const isSearchable = items.length >= minSearchableCount;
  const searchText = isSearchable ? normaliseText(value) : '';
  const matches = searchText
    ? items.filter((item) => normaliseText(getText(item)).includes(searchText))
    : items;

  return { isSearchable, matches, inputProps: { value, onChange } };
}
