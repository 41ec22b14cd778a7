import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { resultsStrings } from '@/i18n/results';
import type { Area } from '@/services/bank/vocabulary';
import { skillWording } from '@/services/wording';
import { palette, TARGET, tones } from '@/theme';
import { TileView } from '../figures';
import { AdaptiveRow, Copy, grow, RoundButton } from '../primitives';

interface SkillScoreProps {
  score: { area: Area; skill: string; correct: number; total: number };
  onPractice: () => void;
}

export function SkillScore({
  score: { area, skill, correct, total },
  onPractice,
}: SkillScoreProps) {
  const { outOf } = useStrings(commonStrings);
  const { practiceSkill } = useStrings(resultsStrings);
  const wording = skillWording(area, skill);
  const name = wording.name[useLanguage()];
  return (
    <AdaptiveRow
      testID="skill-score"
      leading={<TileView image={wording.emblem} size={TARGET} />}
      trailing={
        <RoundButton
          label={practiceSkill(name)}
          icon={Play}
          ink={tones[area].strong}
          ground={tones[area].tint}
          onPress={onPractice}
        />
      }
    >
      <View style={grow}>
        <Copy variant="strong">{name}</Copy>
        <Copy variant="small" color={palette.quiet}>
          {outOf(correct, total)}
        </Copy>
      </View>
    </AdaptiveRow>
  );
}
