import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, grow, Loading, Page, Panel, PillButton, Row, share } from '@/components/primitives';
import { HelpText, SkillEmblem, SkillResultPanel } from '@/components/reports';
import { WorkedQuestion } from '@/components/review';
import { useCompactRows } from '@/hooks/useCompactRows';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useStored } from '@/hooks/useStored';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { skillPageStrings } from '@/i18n/skillPage';
import type { ScreenProps } from '@/navigation/routes';
import { dailyPool, type Bank } from '@/services/bank/shelves';
import { readSkillReport } from '@/services/reports/skillReport';
import { exampleFrom } from '@/services/selection/example';
import type { SkillQuery } from '@/services/storage/reportQueries';
import { skillWording } from '@/services/wording';
import { space, tones } from '@/theme';

const getSkillPool = (bank: Bank, { grade, area, skill }: SkillQuery) =>
  dailyPool(bank, grade, area).filter((question) => question.skill === skill);

export function SkillScreen({ route }: ScreenProps<'Skill'>) {
  const query = route.params;
  const { learnerId, grade, area, skill } = query;
  const language = useLanguage();
  const strings = useStrings(skillPageStrings);
  const common = useStrings(commonStrings);
  const compact = useCompactRows();
  const bank = usePonderoo((state) => state.bank);
  const learner = usePonderoo(({ learners }) => learners.find(({ id }) => id === learnerId)!);
  const { start } = useSessionStart(learner);
  const report = useStored(useCallback((sql) => readSkillReport(sql, query), [query]));
  const { name, about, atHome } = skillWording(area, skill);

  if (!bank || !report) {
    return (
      <Page title={name[language]}>
        <Loading />
      </Page>
    );
  }

  const examplePool = getSkillPool(bank, query);
  // The pool is empty if an app update has removed the skill from this grade.
  const example = examplePool.length > 0 ? exampleFrom(examplePool, []) : null;
  const isInCurrentGrade = getSkillPool(bank, { ...query, grade: learner.grade }).length > 0;
  return (
    <Page
      title={name[language]}
      footer={
        <PillButton
          label={common.practice}
          spokenLabel={strings.practiceWith(learner.name)}
          icon={Play}
          onPress={() => start({ type: 'practice', area, skill })}
          style={share}
        />
      }
    >
      <Panel title={strings.whatItIs} icon={Puzzle}>
        <Row style={styles.description}>
          {!compact && <SkillEmblem area={area} skill={skill} size={64} />}
          <View style={grow}>
            <Copy variant="label" color={tones[area].strong}>
              {common.areas[area]}
            </Copy>
            <Copy>{about[language]}</Copy>
          </View>
        </Row>
        {!isInCurrentGrade && (
          <HelpText>{strings.otherGrade(common.grade(learner.grade), common.areas[area])}</HelpText>
        )}
      </Panel>
      <SkillResultPanel
        title={`${learner.name} · ${common.grade(grade)}`}
        area={area}
        report={report}
      />
      <Panel title={strings.atHome} icon={House}>
        <Copy>{atHome[language]}</Copy>
      </Panel>
      {example && (
        <Panel title={strings.example} icon={BookOpen} testID={`example-${example.id}`}>
          <WorkedQuestion question={example} chosenId={null} />
        </Panel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ description: { gap: space.snug } });
