import { usePreventRemove } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { commonStrings } from '@/i18n/common';
import { learnerStrings } from '@/i18n/learners';
import { useStack } from '@/navigation/routes';
import { nameProblem, newLearnerDetails, type LearnerDetails } from '@/services/learners';
import { useDialog } from './useDialog';
import { useOnce } from './useOnce';
import { usePonderooStore } from './usePonderoo';
import { useStrings } from './useStrings';

/** The learner form's state: a new learner, or an edit of the one with this id. */
export function useLearnerDraft(learnerId: string | undefined, onRefused: () => void) {
  const { learners, addLearner, editLearner, removeLearner } = usePonderooStore().getState();
  const strings = useStrings(learnerStrings);
  const { cancel } = useStrings(commonStrings);
  const stack = useStack();
  const dialog = useDialog();
  const [original] = useState<LearnerDetails>(
    () => learners.find(({ id }) => id === learnerId) ?? newLearnerDetails(learners)
  );
  const [draft, setDraft] = useState(original);
  const [triedToSave, setTriedToSave] = useState(false);
  const stored = useRef(false);
  const problem = nameProblem(draft.name);

  // A reset is the Parent Area locking itself, which no question may hold up.
  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(original), ({ data: { action } }) => {
    if (stored.current || action.type === 'RESET') return stack.dispatch(action);
    dialog.show({
      title: strings.discardTitle,
      actions: [
        { label: strings.keepEditing, icon: Pencil },
        {
          label: strings.discard,
          icon: Trash,
          destructive: true,
          onPress: () => stack.dispatch(action),
        },
      ],
    });
  });

  async function closeOnceStored(storing: Promise<boolean>) {
    stored.current = await storing;
    if (stored.current && stack.isFocused()) stack.goBack();
  }

  const save = useOnce(async () => {
    setTriedToSave(true);
    if (problem) onRefused();
    else if (!stored.current)
      await closeOnceStored(learnerId ? editLearner(learnerId, draft) : addLearner(draft));
  });

  const confirmRemove = (id: string) =>
    dialog.show({
      title: strings.removeTitle(original.name),
      message: strings.removeDetail,
      actions: [
        { label: cancel, icon: X },
        {
          label: strings.confirmRemove,
          icon: Trash,
          destructive: true,
          onPress: () => void closeOnceStored(removeLearner(id)),
        },
      ],
    });

  return {
    draft,
    change: (change: Partial<LearnerDetails>) => setDraft((current) => ({ ...current, ...change })),
    problem:
      problem && (triedToSave || problem === 'tooLong') ? strings.nameProblems[problem] : null,
    save,
    confirmRemove,
  };
}
