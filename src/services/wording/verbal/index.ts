import type { AreaWording } from '../types';

export const verbalWording: AreaWording = { skills: {}, sentences: {}, slips: {} };
