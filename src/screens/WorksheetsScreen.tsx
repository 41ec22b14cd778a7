import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Printer from 'lucide-react-native/icons/printer';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ComponentProps } from 'react';
import { Choices, Copy, Loading, Page, Panel, PillButton, share } from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useReportedLearner } from '@/hooks/useReportedLearner';
import { useSheetPrinting } from '@/hooks/useSheetPrinting';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { commonStrings, LANGUAGE_CHOICES } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import { worksheetStrings } from '@/i18n/worksheets';
import { dailyPool } from '@/services/bank/shelves';
import { AREAS, GRADES } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { skillWording } from '@/services/wording';
import { SHEET_LENGTHS, sheetPool, type SheetOrder } from '@/services/worksheets/choose';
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
  const { preparing, print } = useSheetPrinting();
  const { learner } = useReportedLearner();
  const [order, setOrder] = useState<SheetOrder>({
    grade: learner?.grade ?? 'K',
    area: 'verbal',
    skill: null,
    language: learner?.language ?? language,
    length: SHEET_LENGTHS[0]!,
  });
  if (!bank) return <Loading />;

  const change = (part: Partial<SheetOrder>) => setOrder({ ...order, ...part });
  const skills = distinct(dailyPool(bank, order.grade, order.area).map(({ skill }) => skill));
  const count = Math.min(order.length, sheetPool(bank, order).length);

  return (
    <Page
      title={title}
      footer={
        <PillButton
          label={preparing ? strings.preparing : strings.print(count)}
          icon={Printer}
          disabled={preparing}
          onPress={() => print(bank, order)}
          style={share}
        />
      }
    >
      <Copy color={palette.quiet}>{strings.intro}</Copy>
      <ChoicePanel
        label={strings.grade}
        icon={GraduationCap}
        choices={GRADES.map((value) => ({ value, label: value, spokenLabel: common.grade(value) }))}
        value={order.grade}
        onChange={(grade) => change({ grade, skill: null })}
      />
      <ChoicePanel
        label={strings.area}
        icon={Shapes}
        choices={AREAS.map((value) => ({ value, label: common.areas[value] }))}
        value={order.area}
        onChange={(area) => change({ area, skill: null })}
      />
      <ChoicePanel
        label={strings.skill}
        icon={Puzzle}
        choices={[null, ...skills].map((value) => ({
          value,
          label: value ? skillWording(order.area, value).name[language] : strings.everySkill,
        }))}
        value={order.skill}
        onChange={(skill) => change({ skill })}
      />
      <ChoicePanel
        label={strings.length}
        icon={ListOrdered}
        choices={SHEET_LENGTHS.map((value) => ({ value, label: String(value) }))}
        value={order.length}
        onChange={(length) => change({ length })}
      />
      {count < order.length && (
        <Copy variant="small" role="alert">
          {strings.fewer(count)}
        </Copy>
      )}
      <ChoicePanel
        label={strings.language}
        icon={Languages}
        choices={LANGUAGE_CHOICES}
        value={order.language}
        onChange={(chosen) => change({ language: chosen })}
      />
    </Page>
  );
}
