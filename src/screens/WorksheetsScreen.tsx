import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Printer from 'lucide-react-native/icons/printer';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ComponentProps } from 'react';
import { TwoColumns } from '@/components/layout';
import { Choices, Copy, Loading, Page, Panel, PillButton, share } from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useReportedLearner } from '@/hooks/useReportedLearner';
import { useWorksheetPrinter } from '@/hooks/useWorksheetPrinter';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { commonStrings, LANGUAGE_CHOICES } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import { worksheetStrings } from '@/i18n/worksheets';
import { dailyPool } from '@/services/bank/shelves';
import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { skillWording } from '@/services/wording';
import {
  getWorksheetPool,
  QUESTION_COUNTS,
  type WorksheetOptions,
} from '@/services/worksheets/compose';
import { palette } from '@/theme';

type ChoicePanelProps<Value> = ComponentProps<typeof Choices<Value>> & { icon: LucideIcon };

function ChoicePanel<Value>({ icon, ...choices }: ChoicePanelProps<Value>) {
  return (
    <Panel title={choices.label} icon={icon}>
      <Choices {...choices} />
    </Panel>
  );
}

export function WorksheetsScreen() {
  const { worksheets: title } = useStrings(parentAreaStrings);
  const common = useStrings(commonStrings);
  const strings = useStrings(worksheetStrings);
  const language = useLanguage();
  const bank = usePonderoo((state) => state.bank);
  const { isPrinting, startPrint } = useWorksheetPrinter();
  const { learner } = useReportedLearner();
  const [options, setOptions] = useState<WorksheetOptions>({
    grade: learner?.grade ?? 'K',
    area: 'verbal',
    skill: null,
    language: learner?.language ?? language,
    questionCount: QUESTION_COUNTS[0],
  });
  if (!bank) {
    return (
      <Page title={title} wide>
        <Loading />
      </Page>
    );
  }

  const updateOptions = (patch: Partial<WorksheetOptions>) => setOptions({ ...options, ...patch });
  const skills = distinct(dailyPool(bank, options.grade, options.area).map(({ skill }) => skill));
  const printCount = Math.min(options.questionCount, getWorksheetPool(bank, options).length);

  const topicPanels = (
    <>
      <ChoicePanel
        label={strings.grade}
        icon={GraduationCap}
        choices={GRADES.map((value) => ({ value, label: value, spokenLabel: common.grade(value) }))}
        value={options.grade}
        onChange={(grade) => updateOptions({ grade, skill: null })}
      />
      <ChoicePanel
        label={strings.area}
        icon={Shapes}
        choices={AREAS.map((value) => ({ value, label: common.areas[value] }))}
        value={options.area}
        onChange={(area) => updateOptions({ area, skill: null })}
      />
      <ChoicePanel
        label={strings.skill}
        icon={Puzzle}
        choices={[null, ...skills].map((value) => ({
          value,
          label: value ? skillWording(options.area, value).name[language] : strings.allSkills,
        }))}
        value={options.skill}
        onChange={(skill) => updateOptions({ skill })}
      />
    </>
  );

  const formatPanels = (
    <>
      <ChoicePanel
        label={strings.questionCount}
        icon={ListOrdered}
        choices={QUESTION_COUNTS.map((value) => ({ value, label: String(value) }))}
        value={options.questionCount}
        onChange={(questionCount) => updateOptions({ questionCount })}
      />
      {printCount < options.questionCount && (
        <Copy variant="small" role="alert">
          {strings.smallPool(printCount)}
        </Copy>
      )}
      <ChoicePanel
        label={strings.language}
        icon={Languages}
        choices={LANGUAGE_CHOICES}
        value={options.language}
        onChange={(value) => updateOptions({ language: value })}
      />
    </>
  );

  return (
    <Page
      title={title}
      wide
      footer={
        <PillButton
          label={isPrinting ? strings.preparing : strings.print(printCount)}
          icon={Printer}
          disabled={isPrinting}
          onPress={() => startPrint(bank, options)}
          style={share}
        />
      }
    >
      <Copy color={palette.quiet}>{strings.intro}</Copy>
      <TwoColumns start={topicPanels} end={formatPanels} />
    </Page>
  );
}
