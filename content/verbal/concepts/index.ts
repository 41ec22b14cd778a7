import { actions } from './actions';
import { categories } from './categories';
import { functions } from './functions';
import { habitats } from './habitats';
import { lures } from './lures';
import { materials } from './materials';
import { origins } from './origins';
import { directions, pairs } from './pairs';
import { parts } from './parts';
import { places } from './places';
import { properties } from './properties';
import { subcategories } from './subcategories';
import { twoIdeas } from './twoIdeas';
import { uses } from './uses';

export const concepts = [
  categories,
  uses,
  parts,
  places,
  habitats,
  actions,
  materials,
  subcategories,
  functions,
  origins,
  properties,
  lures,
  twoIdeas,
  pairs,
  directions,
].flat();
