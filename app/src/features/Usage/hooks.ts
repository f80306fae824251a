import type { Period } from '@pennyfrost/domain/time';
import { useDispatch, useSelector } from 'react-redux';

import { usageSlice } from './slice';

export function usePeriod() {
  const dispatch = useDispatch();
  const choose = (period: Period) => void dispatch(usageSlice.actions.periodChosen(period));
  return [useSelector(usageSlice.selectors.selectPeriod), choose] as const;
}
