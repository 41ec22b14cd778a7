import { use } from 'react';
import type { Bilingual } from '@/i18n/language';
import { LearnerContext } from './useLearner';
import { usePonderoo } from './usePonderoo';

export function useLanguage() {
  const appLanguage = usePonderoo(({ settings }) => settings.uiLanguage);
  return use(LearnerContext)?.language ?? appLanguage;
}

export const useStrings = <Strings>(catalogue: Bilingual<Strings>) => catalogue[useLanguage()];
