import type { Alert } from '@pennyfrost/domain/api';

/** Open alerts come first, so that a backlog of reviews never hides a current problem. */
export const mergeAlertLists = (open: Alert[], toReview: Alert[]) => [
  ...open,
  // The lists come from separate requests, so an alert that has just cleared can be in both.
  ...toReview.filter((cleared) => !open.some(({ id }) => id === cleared.id)),
];
