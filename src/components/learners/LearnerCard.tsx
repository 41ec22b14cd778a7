import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import type { Learner } from '@/services/learners';
import { LinkCard, Tag } from '../primitives';
import { LearnerAvatar } from './LearnerAvatar';

export function LearnerCard({ learner, onPress }: { learner: Learner; onPress: () => void }) {
  const { grade } = useStrings(commonStrings);
  return (
    <LinkCard
      picture={<LearnerAvatar avatar={learner.avatar} size={76} />}
      title={learner.name}
      detail={<Tag label={grade(learner.grade)} />}
      onPress={onPress}
    />
  );
}
