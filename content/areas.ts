import { AREAS, type Area } from '@/services/bank/vocabulary';
import type { AreaContent } from './engine/types';

/** Loaded one by one, so that a command for one area does not wait for the others. */
export const loadContent: Record<Area, () => Promise<AreaContent>> = {
  verbal: async () => (await import('./verbal')).verbalContent,
  nonverbal: async () => (await import('./nonverbal')).nonverbalContent,
  quantitative: async () => (await import('./quantitative')).quantitativeContent,
};

/** The areas that an `--area` option names: all of them when it is left out. */
export function chosenAreas(name: string | undefined): Area[] {
  const areas = AREAS.filter((area) => name === undefined || area === name);
  if (areas.length === 0) throw new Error(`--area takes one of: ${AREAS.join(', ')}`);
  return areas;
}
