const files: Record<string, () => Promise<{ default: unknown }>> = {
  'K-verbal': () => import('@assets/bank/K-verbal.json'),
  'K-nonverbal': () => import('@assets/bank/K-nonverbal.json'),
  'K-quantitative': () => import('@assets/bank/K-quantitative.json'),
  '1-verbal': () => import('@assets/bank/1-verbal.json'),
  '1-nonverbal': () => import('@assets/bank/1-nonverbal.json'),
  '1-quantitative': () => import('@assets/bank/1-quantitative.json'),
  '2-verbal': () => import('@assets/bank/2-verbal.json'),
  '2-nonverbal': () => import('@assets/bank/2-nonverbal.json'),
  '2-quantitative': () => import('@assets/bank/2-quantitative.json'),
  '3-verbal': () => import('@assets/bank/3-verbal.json'),
  '3-nonverbal': () => import('@assets/bank/3-nonverbal.json'),
  '3-quantitative': () => import('@assets/bank/3-quantitative.json'),
  '4-verbal': () => import('@assets/bank/4-verbal.json'),
  '4-nonverbal': () => import('@assets/bank/4-nonverbal.json'),
  '4-quantitative': () => import('@assets/bank/4-quantitative.json'),
  '5-verbal': () => import('@assets/bank/5-verbal.json'),
  '5-nonverbal': () => import('@assets/bank/5-nonverbal.json'),
  '5-quantitative': () => import('@assets/bank/5-quantitative.json'),
};

export const loadBankFile = async (name: string) => (await files[name]?.())?.default;
