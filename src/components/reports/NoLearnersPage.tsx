import Plus from 'lucide-react-native/icons/plus';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/i18n/home';
import { learnerStrings } from '@/i18n/learners';
import { useStack } from '@/navigation/routes';
import { Notice, Page, PillButton } from '../primitives';

/** The empty state of a parent screen that needs a learner. */
export function NoLearnersPage({ title }: { title: string }) {
  const stack = useStack();
  const { addLearner } = useStrings(homeStrings);
  const { none } = useStrings(learnerStrings);
  return (
    <Page title={title} centered>
      <Notice detail={none} />
      <PillButton label={addLearner} icon={Plus} onPress={() => stack.navigate('LearnerForm')} />
    </Page>
  );
}
