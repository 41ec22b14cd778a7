import { useRef } from 'react';

/** Wraps an action so that taps are ignored while an earlier one is still being carried out. */
export function useOnce<Values extends unknown[]>(action: (...values: Values) => Promise<unknown>) {
  const busy = useRef(false);
  return (...values: Values) => {
    if (busy.current) return;
    busy.current = true;
    void action(...values).finally(() => {
      busy.current = false;
    });
  };
}
