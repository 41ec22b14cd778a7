import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLearner } from '@/hooks/useLearner';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { useStack } from '@/navigation/routes';
import { palette } from '@/theme';
import { LearnerAvatar } from '../learners';
import { Copy, Disc, Tag } from '../primitives';
import { GearButton } from './GearButton';

const MAX_TITLE_NAME_LENGTH = 9;

export function HomeHeader() {
  const stack = useStack();
  const learner = useLearner();
  const { grade } = useStrings(commonStrings);
  const { hello, switchLearner } = useStrings(homeStrings);
  const { tablet } = useWindow();
  const isLongName = learner.name.length > MAX_TITLE_NAME_LENGTH;
  return (
    <>
      <Pressable
        role="button"
        aria-label={switchLearner}
        onPress={() => stack.goBack()}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <LearnerAvatar avatar={learner.avatar} size={60} />
        <View style={styles.swap}>
          <Disc size={24} color={palette.card}>
            <ArrowLeftRight color={palette.text} size={14} />
          </Disc>
        </View>
      </Pressable>
      <View style={styles.greeting}>
        {/* The header does not scroll, so a long name at 200% would cover most of the screen. */}
        <Copy
          variant={isLongName && !tablet ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {hello(learner.name)}
        </Copy>
        <Tag label={grade(learner.grade)} />
      </View>
      <GearButton />
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  swap: { position: 'absolute', right: -4, bottom: -2 },
  greeting: { flex: 1, gap: 2, alignItems: 'flex-start' },
});
