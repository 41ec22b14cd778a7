import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Page, Panel, PillButton, share, Toggle } from '@/components/primitives';
import { FormRow } from '@/components/setup';
import { useLearner } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { setupStrings } from '@/i18n/setup';
import type { ScreenProps } from '@/navigation/routes';
import { AREAS, type Area, type Form } from '@/services/bank/vocabulary';
import { batterySeconds } from '@/services/session/reading';
import { readTakenForms } from '@/services/storage/activity';
import { palette, space } from '@/theme';

const ROWS: (readonly Area[])[] = [...AREAS.map((area) => [area]), AREAS];

export function RehearsalChooserScreen({ navigation }: ScreenProps<'RehearsalChooser'>) {
  const strings = useStrings(setupStrings);
  const { sessionTypes } = useStrings(commonStrings);
  const learner = useLearner();
  const { start } = useSessionStart(learner);
  const taken = useStored(useCallback((sql) => readTakenForms(sql, learner), [learner]));
  const [timed, setTimed] = useState(usePonderoo(({ settings }) => settings.timerDefault));
  const [choice, setChoice] = useState({ areas: ROWS[0]!, form: 'A' as Form });

  return (
    <Page
      title={sessionTypes.rehearsal}
      footer={
        <>
          <PillButton
            label={strings.showMe}
            icon={Eye}
            look="soft"
            onPress={() =>
              navigation.navigate('Demonstration', { areas: choice.areas, beforeSession: false })
            }
            style={share}
          />
          <PillButton
            label={strings.start}
            icon={Play}
            onPress={() => start({ type: 'rehearsal', ...choice, timed })}
            style={share}
          />
        </>
      }
    >
      <Copy color={palette.quiet}>{strings.pickForm}</Copy>
      <View role="radiogroup" aria-label={strings.pickForm} style={styles.rows}>
        {ROWS.map((areas) => (
          <FormRow
            key={areas.join()}
            areas={areas}
            chosen={choice.areas === areas ? choice.form : null}
            isTaken={(form) =>
              areas.every((area) => taken?.some((done) => done.form === form && done.area === area))
            }
            onChoose={(form) => setChoice({ areas, form })}
          />
        ))}
      </View>
      <Panel>
        <Toggle
          icon={Timer}
          title={strings.timer}
          detail={strings.timerDetail(batterySeconds(learner.grade) / 60)}
          on={timed}
          onChange={setTimed}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
