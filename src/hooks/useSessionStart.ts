import { StackActions } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { homeStrings } from '@/i18n/home';
import { useStack, type LearnerRoutes } from '@/navigation/routes';
import type { Learner } from '@/services/learners';
import type { Session, SessionRequest } from '@/services/session/types';
import { readOpenSession } from '@/services/storage/sessions';
import { useDialog } from './useDialog';
import { useOnce } from './useOnce';
import { usePonderooStore } from './usePonderoo';
import { useStrings } from './useStrings';

/** Starts or continues a session from any screen, the Parent Area included. */
export function useSessionStart(learner: Learner) {
  const store = usePonderooStore();
  const stack = useStack();
  const dialog = useDialog();
  const strings = useStrings(homeStrings);

  /** Whatever led here is dropped, so that leaving a session always lands on Home. */
  function open<Name extends keyof LearnerRoutes>(name: Name, params?: LearnerRoutes[Name]) {
    const { routes, index } = stack.getState();
    // A reset re-renders every screen in the stack, which a push from Home avoids.
    if (routes[index]?.name === 'Home') {
      stack.dispatch(StackActions.push(name, params));
      return;
    }
    const baseRoutes = (['ProfilePicker', 'Home'] as const).map((routeName) => ({
      name: routeName,
      key: routes.find((route) => route.name === routeName)?.key,
    }));
    store.getState().chooseLearner(learner.id);
    stack.reset({ index: baseRoutes.length, routes: [...baseRoutes, { name, params }] });
  }

  function resume(session: Session) {
    store.getState().resumeSession(session);
    open(session.status === 'onBreak' ? 'Break' : 'Player');
  }

  async function begin(request: SessionRequest) {
    const begun = await store.getState().beginSession(learner, request);
    if (!begun) return;
    if (request.type === 'rehearsal' || begun.newAreas.length === 0) open('Player');
    else open('Demonstration', { areas: begun.newAreas, beforeSession: true });
  }

  const start = useOnce(async (request: SessionRequest) => {
    const waiting = await store.getState().read((sql) => readOpenSession(sql, learner.id));
    if (waiting === null) await begin(request);
    if (!waiting) return;
    dialog.show({
      title: strings.openTitle,
      message: strings.openDetail,
      actions: [
        { label: strings.continueSession, icon: Play, onPress: () => resume(waiting) },
        {
          label: strings.quitAndStart,
          icon: Trash,
          destructive: true,
          onPress: () => void begin(request),
        },
      ],
    });
  });

  return { start, resume };
}
