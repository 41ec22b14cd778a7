import type { AreaWording } from '../types';

export const nonverbalWording: AreaWording = { skills: {}, sentences: {}, slips: {} };
