import Languages from 'lucide-react-native/icons/languages';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useListen } from '@/hooks/useListen';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import type { Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import { promptOf, type Question } from '@/services/bank/question';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { AdaptiveRow, Copy, grow, RoundButton } from '../primitives';

interface PromptRowProps {
  question: Question;
  language: Language;
  onLanguage?: (language: Language) => void;
}

export const PromptRow = memo(function PromptRow({
  question,
  language,
  onLanguage,
}: PromptRowProps) {
  const common = useStrings(commonStrings);
  const { readIn } = useStrings(playerStrings);
  const { tablet } = useWindow();
  const listen = useListen(language);
  const prompt = promptOf(question, language);
  const other = language === 'en' ? 'es' : 'en';
  const listenButton = (
    <RoundButton
      label={common.listen}
      icon={Volume2}
      ink={palette.card}
      ground={tones[question.area].strong}
      onPress={() => void listen(prompt)}
    />
  );
  const languageToggle = onLanguage && (
    <TouchableRipple
      borderless
      role="button"
      aria-label={readIn[other]}
      onPress={() => onLanguage(other)}
      style={styles.toggle}
    >
      <>
        <Languages color={palette.quiet} size={16} />
        <Copy variant="label" maxFontSizeMultiplier={1.3}>
          {other.toUpperCase()}
        </Copy>
      </>
    </TouchableRipple>
  );
  return (
    <AdaptiveRow leading={listenButton} trailing={languageToggle} style={styles.row}>
      <Copy variant={tablet ? 'title' : 'strong'} role="heading" testID="prompt" style={grow}>
        {prompt}
      </Copy>
    </AdaptiveRow>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: TARGET + space.xs },
  toggle: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
});
