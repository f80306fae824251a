import { useRef, useState } from 'react';

import { toApiError } from '~common/api';

/** An action outside a form. It runs once however often it is tapped, and keeps why it failed. */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  onError?: (message: string) => void,
) {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    task(...args)
      .then(() => setState({ busy: false }))
      .catch((failure: unknown) => {
        const { message } = toApiError(failure);
        setState({ busy: false, error: message });
        onError?.(message);
      })
      .finally(() => (running.current = false));
  }

  return { ...state, run };
}
