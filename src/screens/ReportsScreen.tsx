import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices, Loading, Notice, Page } from '@/components/primitives';
import { LearnerSwitch, NoLearnersPage, ReportPanels, UnofficialNote } from '@/components/reports';
import { useReportedLearner } from '@/hooks/useReportedLearner';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import { reportStrings } from '@/i18n/reports';
import type { Learner } from '@/services/learners';
import { readGradeReports } from '@/services/reports/gradeReport';

const MIN_HEADER_SWITCH_WIDTH = 900;

function LearnerReport({ learner }: { learner: Learner }) {
  const strings = useStrings(reportStrings);
  const common = useStrings(commonStrings);
  const [selectedGrade, setSelectedGrade] = useState(learner.grade);
  const reports = useStored(useCallback((sql) => readGradeReports(sql, learner), [learner]));
  const report = reports?.find(({ grade }) => grade === selectedGrade);
  if (!reports || !report) return <Loading />;
  return (
    <>
      {reports.length > 1 && (
        <Choices
          label={strings.grade}
          choices={reports.map(({ grade }) => ({ value: grade, label: common.grade(grade) }))}
          value={selectedGrade}
          onChange={setSelectedGrade}
        />
      )}
      <UnofficialNote />
      {report.skills.length > 0 ? (
        <ReportPanels learner={learner} report={report} />
      ) : (
        <Notice title={strings.emptyTitle} detail={strings.emptyDetail(learner.name)} />
      )}
    </>
  );
}

export function ReportsScreen() {
  const { reports: title } = useStrings(parentAreaStrings);
  const { learner, choose } = useReportedLearner();
  const { tablet, width, fontScale } = useWindow();
  const isSwitchInHeader = tablet && width >= MIN_HEADER_SWITCH_WIDTH * fontScale;
  if (!learner) return <NoLearnersPage title={title} />;

  const learnerSwitch = <LearnerSwitch learner={learner} onChoose={choose} />;
  return (
    <Page
      title={title}
      wide
      header={isSwitchInHeader && <View style={styles.headerSwitch}>{learnerSwitch}</View>}
    >
      {!isSwitchInHeader && learnerSwitch}
      {/* The key resets the selected grade when the learner changes. */}
      <LearnerReport key={learner.id} learner={learner} />
    </Page>
  );
}

const styles = StyleSheet.create({ headerSwitch: { maxWidth: '60%' } });
