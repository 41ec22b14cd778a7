import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { reportStrings } from '@/i18n/reports';
import type { Learner } from '@/services/learners';
import { LearnerAvatar } from '../learners';
import { Choices } from '../primitives';

interface LearnerSwitchProps {
  learner: Learner;
  onChoose: (id: string) => void;
}

/** Selects the learner on a parent screen. Takes its props from `useReportedLearner`. */
export function LearnerSwitch({ learner, onChoose }: LearnerSwitchProps) {
  const strings = useStrings(reportStrings);
  const learners = usePonderoo((state) => state.learners);
  // Three pills with avatars do not fit on one line of a phone.
  const showAvatars = useWindow().tablet || learners.length < 3;
  return (
    <Choices
      label={strings.learner}
      choices={learners.map(({ id, name, avatar }) => ({
        value: id,
        label: name,
        picture: showAvatars && <LearnerAvatar avatar={avatar} size={28} />,
      }))}
      value={learner.id}
      onChange={onChoose}
    />
  );
}
