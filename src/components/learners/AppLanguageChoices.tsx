import type { StyleProp, ViewStyle } from 'react-native';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { LANGUAGE_CHOICES } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { Choices } from '../primitives';

export function AppLanguageChoices({ style }: { style?: StyleProp<ViewStyle> }) {
  const { language } = useStrings(homeStrings);
  const changeSettings = usePonderoo((state) => state.changeSettings);
  return (
    <Choices
      label={language}
      choices={LANGUAGE_CHOICES}
      value={useLanguage()}
      onChange={(uiLanguage) => void changeSettings({ uiLanguage })}
      style={style}
    />
  );
}
