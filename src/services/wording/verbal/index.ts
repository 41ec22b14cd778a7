import type { AreaWording } from '../types';
import { sentences, slips } from './sentences';
import { skillId, skills } from './skills';

export const verbalWording: AreaWording = {
  skills: Object.fromEntries(Object.entries(skills).map(([name, skill]) => [skillId(name), skill])),
  sentences,
  slips,
};
