import type { Recipe } from '../kit/puzzle';
import { addingAnalogy } from './addingAnalogy';
import { alternatingSeries } from './alternatingSeries';
import { doublingSeries } from './doublingSeries';
import { growingSeries } from './growingSeries';
import { interleavedSeries } from './interleavedSeries';
import { multiplyingAnalogy } from './multiplyingAnalogy';
import { numberGrid } from './numberGrid';
import { oneBalance } from './oneBalance';
import { partsAndWhole } from './partsAndWhole';
import { pictureAnalogy } from './pictureAnalogy';
import { pictureSeries } from './pictureSeries';
import { pyramid } from './pyramid';
import { repeating } from './repeating';
import { sameAmount } from './sameAmount';
import { stepSeries } from './stepSeries';
import { sumSeries } from './sumSeries';
import { twoBalances } from './twoBalances';
import { twoStepAnalogy } from './twoStepAnalogy';
import { twoStepSeries } from './twoStepSeries';

export const recipes: Recipe[] = [
  pictureSeries,
  repeating,
  sameAmount,
  partsAndWhole,
  pictureAnalogy,
  stepSeries,
  addingAnalogy,
  oneBalance,
  numberGrid,
  pyramid,
  doublingSeries,
  multiplyingAnalogy,
  alternatingSeries,
  growingSeries,
  interleavedSeries,
  twoBalances,
  twoStepSeries,
  twoStepAnalogy,
  sumSeries,
];
