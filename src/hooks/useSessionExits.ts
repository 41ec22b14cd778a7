import { StackActions, usePreventRemove, useRoute } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { playerStrings } from '@/i18n/player';
import { useStack } from '@/navigation/routes';
import { useDialog } from './useDialog';
import { usePonderoo } from './usePonderoo';
import { useStrings } from './useStrings';

const SCREEN_FOR = {
  inProgress: 'Player',
  onBreak: 'Break',
  completed: 'Results',
  abandoned: 'Home',
} as const;

/**
 * The ways out of the Player and the Break screen: on to whichever screen the stored session calls
 * for, or back through a dialog. Returns the function that opens that dialog.
 */
export function useSessionExits() {
  const stack = useStack();
  const here = useRoute().name;
  const dialog = useDialog();
  const strings = useStrings(playerStrings);
  const send = usePonderoo((state) => state.send);
  const due = usePonderoo(({ savedSession }) => SCREEN_FOR[savedSession!.status]);
  const rehearsal = usePonderoo(({ session }) => session!.type === 'rehearsal');

  useEffect(() => {
    if (due === here) return;
    dialog.close();
    stack.dispatch(due === 'Home' ? StackActions.popTo(due) : StackActions.replace(due));
  }, [due, here, dialog, stack]);

  const keepGoing = { label: strings.keepGoing, icon: Play };
  const confirmQuit = () =>
    dialog.show({
      title: strings.quitTitle,
      message: rehearsal ? strings.quitRehearsal : strings.quitPractice,
      actions: [
        keepGoing,
        {
          label: strings.confirmQuit,
          icon: Trash,
          destructive: true,
          onPress: () => void send({ type: 'quit' }),
        },
      ],
    });
  const askToLeave = () =>
    dialog.show({
      title: strings.leaveTitle,
      message: strings.leaveDetail,
      actions: [
        keepGoing,
        { label: strings.saveForLater, icon: House, onPress: () => stack.popTo('Home') },
        { label: strings.quit, icon: Trash, destructive: true, onPress: confirmQuit },
      ],
    });

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') askToLeave();
    else stack.dispatch(action);
  });

  return askToLeave;
}
