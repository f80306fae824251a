import type { api } from '~common/api';

type State = { api: ReturnType<typeof api.reducer> };

export const selectIsOnline = (state: State) => state.api.config.online;
export const selectIsInForeground = (state: State) => state.api.config.focused;
