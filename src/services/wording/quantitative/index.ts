import type { AreaWording } from '../types';

export const quantitativeWording: AreaWording = { skills: {}, sentences: {}, slips: {} };
