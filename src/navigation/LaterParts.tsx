import { createContext, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '@/components/primitives';
import type { Pager } from '@/device/pager';
import { PagerContext } from '@/hooks/pagerContext';
import { usePonderooStore } from '@/hooks/usePonderoo';
import type { ScreenProps } from './routes';

type LaterScreens = typeof import('./laterScreens');
type LaterProps = ScreenProps<keyof LaterScreens>;

const ScreensContext = createContext<LaterScreens | null>(null);

/**
 * Loads the later screens, the pager and then the bank, behind the first screen. It keeps them in
 * state because React holds a Suspense fallback for 300 ms, even for code that has already arrived.
 */
export function LaterParts({ children }: { children: ReactNode }) {
  const store = usePonderooStore();
  const [parts, setParts] = useState<[LaterScreens, Pager]>();

  useEffect(() => {
    const { device, loadBank } = store.getState();
    Promise.all([import('./laterScreens'), device.loadPager()])
      .then(setParts)
      .then(loadBank)
      // Thrown from an update, the error reaches the screen that offers Retry.
      .catch((error: unknown) =>
        setParts(() => {
          throw error;
        })
      );
  }, [store]);

  return (
    <ScreensContext value={parts?.[0] ?? null}>
      <PagerContext value={parts?.[1] ?? null}>{children}</PagerContext>
    </ScreensContext>
  );
}

export function LaterScreen(props: LaterProps) {
  const screens = use(ScreensContext) as Record<string, ComponentType<LaterProps>> | null;
  const Screen = screens?.[props.route.name];
  return Screen ? <Screen {...props} /> : <Loading />;
}
