import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { GearButton } from '@/components/home';
import { AppLanguageChoices, LearnerCard } from '@/components/learners';
import { Copy, grow, Notice, Page, PillButton } from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/i18n/home';
import type { ScreenProps } from '@/navigation/routes';
import { MOST_LEARNERS } from '@/services/learners';
import { space, tones } from '@/theme';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  const strings = useStrings(homeStrings);
  const learners = usePonderoo((state) => state.learners);
  const chooseLearner = usePonderoo((state) => state.chooseLearner);
  const firstRun = learners.length === 0;

  return (
    <Page
      centered
      header={
        <>
          <Copy variant="title" color={tones.accent.strong} style={grow}>
            Ponderoo
          </Copy>
          <GearButton />
        </>
      }
    >
      {firstRun ? (
        <Notice title={strings.welcome} detail={strings.welcomeDetail} />
      ) : (
        <Notice title={strings.whoIsPracticing} />
      )}
      {learners.map((learner) => (
        <LearnerCard
          key={learner.id}
          learner={learner}
          onPress={() => {
            chooseLearner(learner.id);
            navigation.navigate('Home');
          }}
        />
      ))}
      {learners.length < MOST_LEARNERS && (
        <PillButton
          label={strings.addLearner}
          icon={Plus}
          look={firstRun ? 'primary' : 'soft'}
          onPress={() => navigation.navigate('ParentCheck', { opens: 'LearnerForm' })}
          style={styles.add}
        />
      )}
      {firstRun && <AppLanguageChoices style={styles.languages} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  add: { minHeight: 60 },
  languages: { justifyContent: 'center', marginVertical: space.md },
});
