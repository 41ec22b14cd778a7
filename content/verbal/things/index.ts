import { animals } from './animals';
import { clothing } from './clothing';
import { foods } from './foods';
import { household } from './household';
import { nature } from './nature';
import { pastimes } from './pastimes';
import { people } from './people';
import type { Thing } from './table';
import { tools } from './tools';
import { town } from './town';

export const catalogue = [
  animals,
  clothing,
  foods,
  household,
  nature,
  pastimes,
  people,
  tools,
  town,
].flat();

const byName = new Map(catalogue.map((thing) => [thing.name, thing]));

export function thingNamed(name: string): Thing {
  const thing = byName.get(name);
  if (!thing) throw new Error(`The catalogue has no "${name}"`);
  return thing;
}
