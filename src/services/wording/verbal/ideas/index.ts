import { actions } from './actions';
import { categories } from './categories';
import { functions } from './functions';
import { habitats } from './habitats';
import { lures } from './lures';
import { materials } from './materials';
import { origins } from './origins';
import { parts } from './parts';
import { places } from './places';
import { properties } from './properties';
import { subcategories } from './subcategories';
import { uses } from './uses';

export const ideas = {
  ...categories,
  ...uses,
  ...parts,
  ...places,
  ...habitats,
  ...actions,
  ...materials,
  ...subcategories,
  ...functions,
  ...origins,
  ...properties,
  ...lures,
};

export type IdeaKey = keyof typeof ideas;
