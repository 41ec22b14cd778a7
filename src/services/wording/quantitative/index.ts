import type { AreaWording } from '../types';
import { quantitativeSentences } from './sentences';
import { quantitativeSkills } from './skills';
import { quantitativeSlips } from './slips';

export const quantitativeWording: AreaWording = {
  skills: quantitativeSkills,
  sentences: quantitativeSentences,
  slips: quantitativeSlips,
};
