import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { reportStrings } from '@/i18n/reports';
import { resultsStrings } from '@/i18n/results';
import { standoutsOf } from '@/services/reports/standouts';
import { hasEnoughAttempts, MIN_ATTEMPTS, type SkillTally } from '@/services/reports/tally';
import { skillWording } from '@/services/wording';
import { space } from '@/theme';
import { Copy, Panel, PillButton, Row, share } from '../primitives';
import { DeferredContent } from './DeferredContent';
import { HelpText } from './HelpText';
import { SkillRow } from './SkillRow';

interface SkillActions {
  onOpen: (tally: SkillTally) => void;
  /** Omit for a report on a grade other than the learner's current one. */
  onPractice?: (tally: SkillTally) => void;
}

function NextStep({ tally, onOpen, onPractice }: SkillActions & { tally: SkillTally }) {
  const language = useLanguage();
  const { practice } = useStrings(commonStrings);
  const { practiceSkill } = useStrings(resultsStrings);
  const { name, atHome } = skillWording(tally.area, tally.skill);
  return (
    <View style={styles.nextStep}>
      <SkillRow featured tally={tally} onOpen={onOpen} />
      <Row wrap>
        <Copy variant="small" style={styles.tip}>
          {atHome[language]}
        </Copy>
        {onPractice && (
          <PillButton
            label={practice}
            spokenLabel={practiceSkill(name[language])}
            icon={Play}
            onPress={() => onPractice(tally)}
            style={share}
          />
        )}
      </Row>
    </View>
  );
}

export function StandoutPanels({ skills, ...actions }: SkillActions & { skills: SkillTally[] }) {
  const strings = useStrings(reportStrings);
  const { strengths, nextSteps } = standoutsOf(skills);
  const hasEligibleSkill = skills.some(hasEnoughAttempts);
  const needsAttempts = strings.needsAttempts(MIN_ATTEMPTS);
  return (
    <>
      <Panel title={strings.strengths} icon={Star} testID="strengths">
        {strengths.map((tally) => (
          <SkillRow
            key={`${tally.area} ${tally.skill}`}
            featured
            tally={tally}
            onOpen={actions.onOpen}
          />
        ))}
        {strengths.length === 0 && (
          <HelpText>{hasEligibleSkill ? strings.noStrengths : needsAttempts}</HelpText>
        )}
      </Panel>
      <DeferredContent>
        <Panel title={strings.nextSteps} icon={Footprints} testID="next-steps">
          {nextSteps.map((tally) => (
            <NextStep key={`${tally.area} ${tally.skill}`} tally={tally} {...actions} />
          ))}
          {nextSteps.length === 0 && (
            <HelpText>{hasEligibleSkill ? strings.noNextSteps : needsAttempts}</HelpText>
          )}
        </Panel>
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({
  nextStep: { gap: space.xs },
  // The high flexGrow leaves the button near its natural width when both fit on one line.
  tip: { flexBasis: 240, flexGrow: 100 },
});
