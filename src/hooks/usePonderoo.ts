import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { PonderooState, PonderooStore } from '@/store';

export const StoreContext = createContext<PonderooStore | null>(null);

/** For reading the state at the moment of an event, without redrawing when it changes. */
export const usePonderooStore = () => use(StoreContext)!;

export const usePonderoo = <T>(select: (state: PonderooState) => T) =>
  useStore(usePonderooStore(), select);
