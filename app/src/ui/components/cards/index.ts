export * from './BottomCard';
export * from './CalendarCard';
export * from './ConfirmCard';
export * from './ConfirmPill';
export * from './ConfirmRow';
export * from './DiscardCard';
export type { DateLimits } from './MonthGrid';
export * from './PickerCard';
