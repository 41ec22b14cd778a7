import Plus from 'lucide-react-native/icons/plus';
import { LearnerCard } from '@/components/learners';
import { Copy, Notice, Page, PillButton } from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/i18n/home';
import { learnerStrings } from '@/i18n/learners';
import { parentAreaStrings } from '@/i18n/parentArea';
import type { ScreenProps } from '@/navigation/routes';
import { MOST_LEARNERS } from '@/services/learners';
import { palette } from '@/theme';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { profiles } = useStrings(parentAreaStrings);
  const { addLearner } = useStrings(homeStrings);
  const { none, full } = useStrings(learnerStrings);
  const learners = usePonderoo((state) => state.learners);
  return (
    <Page title={profiles}>
      {learners.length === 0 && <Notice detail={none} />}
      {learners.map((learner) => (
        <LearnerCard
          key={learner.id}
          learner={learner}
          onPress={() => navigation.navigate('LearnerForm', { learnerId: learner.id })}
        />
      ))}
      {learners.length < MOST_LEARNERS ? (
        <PillButton
          label={addLearner}
          icon={Plus}
          onPress={() => navigation.navigate('LearnerForm')}
        />
      ) : (
        <Copy variant="small" color={palette.quiet} centered>
          {full}
        </Copy>
      )}
    </Page>
  );
}
