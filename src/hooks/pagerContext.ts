import { createContext } from 'react';
import type { Pager } from '@/device/pager';

/** The device's pager, which has loaded by the time the Player can be shown. */
export const PagerContext = createContext<Pager | null>(null);
