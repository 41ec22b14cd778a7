import { View } from 'react-native';
import { useCompactRows } from '@/hooks/useCompactRows';
import { useLanguage } from '@/hooks/useStrings';
import { useTallyText } from '@/hooks/useTallyText';
import { useWindow } from '@/hooks/useWindow';
import { formatPercent, hasEnoughAttempts, type SkillTally } from '@/services/reports/tally';
import { skillWording } from '@/services/wording';
import { Copy, grow, Row, share } from '../primitives';
import { HelpText } from './HelpText';
import { LinkRow } from './LinkRow';
import { SkillEmblem } from './SkillEmblem';

/** The percentage wraps below the name when the name would get less than this width. */
const MIN_NAME_WIDTH = 110;

interface SkillRowProps {
  tally: SkillTally;
  /** Adds the skill's emblem and a bold name. */
  featured?: boolean;
  onOpen: (tally: SkillTally) => void;
}

export function SkillRow({ tally, featured, onOpen }: SkillRowProps) {
  const { area, skill } = tally;
  const language = useLanguage();
  const { formatSkillCounts } = useTallyText();
  const { fontScale } = useWindow();
  const compact = useCompactRows();
  return (
    <LinkRow testID="skill-row" onPress={() => onOpen(tally)}>
      {featured && !compact && <SkillEmblem area={area} skill={skill} />}
      <Row wrap style={grow}>
        <View style={[share, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Copy variant={featured ? 'strong' : 'body'}>
            {skillWording(area, skill).name[language]}
          </Copy>
          <HelpText>{formatSkillCounts(tally)}</HelpText>
        </View>
        {hasEnoughAttempts(tally) && <Copy variant="strong">{formatPercent(tally)}</Copy>}
      </Row>
    </LinkRow>
  );
}
