import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { resultsStrings } from '@/i18n/results';
import { isAnswered } from '@/services/session/reading';
import type { SessionItem } from '@/services/session/types';
import { Copy, Panel, Row, share, Tag } from '../primitives';
import { WorkedQuestion } from './WorkedQuestion';

const ICONS = { right: Check, wrong: X, blank: Minus };

interface ReviewCardProps {
  item: SessionItem;
  /** In a rehearsal of several batteries, each numbers its questions from 1. */
  inBatteries: boolean;
}

export const ReviewCard = memo(function ReviewCard({ item, inBatteries }: ReviewCardProps) {
  const { areas } = useStrings(commonStrings);
  const { question: numbered } = useStrings(playerStrings);
  const { outcomes } = useStrings(resultsStrings);
  const { question, order, correct } = item;
  const outcome = correct ? 'right' : isAnswered(item) ? 'wrong' : 'blank';
  return (
    <Panel testID={`review-${question.id}`}>
      <Row wrap>
        <Copy variant="heading" role="heading" aria-level={2} style={share}>
          {inBatteries ? `${areas[question.area]} ${question.formPosition}` : numbered(order + 1)}
        </Copy>
        <Tag label={outcomes[outcome]} tone={correct ? 'right' : 'wrong'} icon={ICONS[outcome]} />
      </Row>
      <WorkedQuestion question={question} chosenId={item.selectedOptionId} wide />
    </Panel>
  );
});
