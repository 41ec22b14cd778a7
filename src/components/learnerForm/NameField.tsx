import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { learnerStrings } from '@/i18n/learners';
import { maxFontScales, palette, radius, space, tones, typeScale } from '@/theme';
import { Copy } from '../primitives';

interface NameFieldProps {
  ref: Ref<TextInput>;
  name: string;
  problem: string | null;
  onChange: (name: string) => void;
}

export function NameField({ ref, name, problem, onChange }: NameFieldProps) {
  const strings = useStrings(learnerStrings);
  useAnnouncement(problem);
  return (
    <>
      <TextInput
        ref={ref}
        aria-label={strings.name}
        value={name}
        onChangeText={onChange}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={maxFontScales.heading}
        style={[styles.field, !!problem && styles.refused]}
      />
      {problem && (
        <Copy variant="label" role="alert" color={tones.wrong.strong}>
          {problem}
        </Copy>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    ...typeScale.heading,
    minHeight: 52,
    paddingHorizontal: space.snug,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: palette.outline,
    color: palette.text,
  },
  refused: { borderColor: tones.wrong.strong },
});
