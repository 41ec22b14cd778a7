import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts `children` after the first frame, so that content below the fold does not delay it. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const [mounted, setMounted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setMounted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return mounted ? children : null;
}
