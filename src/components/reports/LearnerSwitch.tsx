import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/i18n/reports';
import type { Learner } from '@/services/learners';
import { LearnerAvatar } from '../learners';
import { Choices } from '../primitives';

interface LearnerSwitchProps {
  learner: Learner;
  onChoose: (id: string) => void;
}

/** Says whom a parent's screen is about, and changes it. Goes with `useReportedLearner`. */
export function LearnerSwitch({ learner, onChoose }: LearnerSwitchProps) {
  const strings = useStrings(reportStrings);
  const learners = usePonderoo((state) => state.learners);
  return (
    <Choices
      label={strings.learner}
      choices={learners.map(({ id, name, avatar }) => ({
        value: id,
        label: name,
        picture: <LearnerAvatar avatar={avatar} size={28} />,
      }))}
      value={learner.id}
      onChange={onChoose}
    />
  );
}
