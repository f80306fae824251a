/** The part of a query hook's result that screens and shared components rely on. */
export interface Query<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}
