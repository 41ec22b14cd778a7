import Table from 'lucide-react-native/icons/table-2';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/i18n/reports';
import { AREAS } from '@/services/bank/vocabulary';
import { compareHighestFirst, hasEnoughAttempts, type SkillTally } from '@/services/reports/tally';
import { space } from '@/theme';
import { Panel } from '../primitives';
import { AreaHeading } from './AreaHeading';
import { HelpText } from './HelpText';
import { SkillRow } from './SkillRow';

interface SkillTableProps {
  skills: SkillTally[];
  onOpen: (tally: SkillTally) => void;
}

export function SkillTable({ skills, onOpen }: SkillTableProps) {
  const strings = useStrings(reportStrings);
  const sortedSkills = [
    ...skills.filter(hasEnoughAttempts).sort(compareHighestFirst),
    ...skills.filter((tally) => !hasEnoughAttempts(tally)),
  ];
  return (
    <Panel title={strings.skills} icon={Table} testID="skill-table">
      <HelpText>{strings.skillsHelp}</HelpText>
      {AREAS.map((area) => {
        const areaSkills = sortedSkills.filter((tally) => tally.area === area);
        if (areaSkills.length === 0) return null;
        return (
          <View key={area} style={styles.group}>
            <AreaHeading area={area} />
            {areaSkills.map((tally) => (
              <SkillRow key={tally.skill} tally={tally} onOpen={onOpen} />
            ))}
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
