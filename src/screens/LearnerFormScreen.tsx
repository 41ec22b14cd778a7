import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useRef } from 'react';
import { KeyboardAvoidingView, Platform, type TextInput } from 'react-native';
import { AvatarChoices, NameField } from '@/components/learnerForm';
import { Choices, grow, Page, Panel, PillButton, Toggle } from '@/components/primitives';
import { useLearnerDraft } from '@/hooks/useLearnerDraft';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings, LANGUAGE_CHOICES } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { learnerStrings } from '@/i18n/learners';
import type { ScreenProps } from '@/navigation/routes';
import { GRADES } from '@/services/bank/vocabulary';
import { readsAloud } from '@/services/learners';

export function LearnerFormScreen({ route }: ScreenProps<'LearnerForm'>) {
  const learnerId = route.params?.learnerId;
  const strings = useStrings(learnerStrings);
  const common = useStrings(commonStrings);
  const { addLearner } = useStrings(homeStrings);
  const nameField = useRef<TextInput>(null);
  const { draft, change, problem, save, confirmRemove } = useLearnerDraft(learnerId, () =>
    nameField.current?.focus()
  );
  // An edge-to-edge Android window does not resize for the keyboard; on iOS, `Page` insets its
  // content. In a short window, the header and footer would leave no height for the field.
  const { isShort } = useWindow();
  const avoidsKeyboard = Platform.OS === 'android' && !isShort;

  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={grow}>
      <Page
        title={learnerId ? strings.editTitle : addLearner}
        footer={<PillButton label={strings.save} icon={Check} onPress={save} style={grow} />}
      >
        <Panel title={strings.name} icon={User}>
          <NameField
            ref={nameField}
            name={draft.name}
            problem={problem}
            onChange={(name) => change({ name })}
          />
        </Panel>
        <Panel title={strings.grade} icon={GraduationCap}>
          <Choices
            label={strings.grade}
            choices={GRADES.map((value) => ({
              value,
              label: value,
              spokenLabel: common.grade(value),
            }))}
            value={draft.grade}
            onChange={(grade) => change({ grade })}
          />
        </Panel>
        <Panel title={strings.avatar} icon={PawPrint}>
          <AvatarChoices value={draft.avatar} onChange={(avatar) => change({ avatar })} />
        </Panel>
        <Panel title={strings.language} icon={Languages}>
          <Choices
            label={strings.language}
            choices={[{ value: null, label: strings.sameAsApp }, ...LANGUAGE_CHOICES]}
            value={draft.language}
            onChange={(language) => change({ language })}
          />
        </Panel>
        <Panel>
          <Toggle
            icon={Volume2}
            title={strings.readAloud}
            detail={strings.readAloudDetail}
            on={readsAloud(draft)}
            onChange={(readAloud) => change({ readAloud })}
          />
        </Panel>
        {learnerId && (
          <PillButton
            label={strings.remove}
            icon={Trash}
            look="destructive"
            onPress={() => confirmRemove(learnerId)}
          />
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}
