import type { AreaWording } from '../types';
import { sentences } from './sentences';
import { skills } from './skills';
import { slips } from './slips';

export const nonverbalWording: AreaWording = { skills, sentences, slips };
