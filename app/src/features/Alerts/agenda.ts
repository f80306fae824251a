import type { Alert } from '@pennyfrost/domain/api';

/** What is failing now, then what went wrong while nobody was looking, then the rest. */
export const inOrderOfAttention = (open: Alert[], toReview: Alert[]) => [
  ...open.filter(({ severity }) => severity === 'urgent'),
  // The two lists are read apart, so an alert that has just cleared may be in both for a moment.
  ...toReview.filter((cleared) => !open.some(({ id }) => id === cleared.id)),
  ...open.filter(({ severity }) => severity !== 'urgent'),
];
