import type { Area } from '@/services/bank/vocabulary';
import type { Learner } from '@/services/learners';
import { composeSession } from '@/services/selection/compose';
import { advance } from '@/services/session/machine';
import { createStopwatch } from '@/services/session/stopwatch';
import type { Session, SessionEvent, SessionRequest } from '@/services/session/types';
import { readNewAreas } from '@/services/storage/areaHistory';
import { countOpenMistakes } from '@/services/storage/mistakes';
import { readOpenSession, saveProgress } from '@/services/storage/sessions';
import type { Slice } from '../slice';
import type { BankSlice } from './bankSlice';
import type { StorageSlice } from './storageSlice';

const TICK_MS = 250;

/** With the tick and the write on top, what is stored is never five seconds behind. */
const SAVE_AFTER_SECONDS = 4;

export interface PlaySlice {
  /** The session with every event applied, which may be a moment ahead of storage. */
  session: Session | null;
  /** The same session as storage holds it. Screens change only when this does. */
  savedSession: Session | null;
  /** Whole seconds that have run since the session last took them in. */
  unspentSeconds: number;
  /** The session whose countdown is hidden. It is store state so that it outlasts a Break. */
  hiddenCountdownSessionId: string | null;
  setCountdownHidden(hidden: boolean): void;
  isStartingSession: boolean;
  /** Abandons any open session and starts one. Gives the areas that are new to the learner. */
  beginSession(learner: Learner, request: SessionRequest): Promise<{ newAreas: Area[] } | null>;
  resumeSession(session: Session): void;
  /** Settles once the event is stored, or given up. */
  send(event: SessionEvent): Promise<void>;
  /** Runs a rehearsal's clock until the function that it returns is called. */
  runClock(): () => void;
}

/** A rehearsal's clock runs only while the child is able to answer. */
export const shouldRunClock = ({
  session,
  inForeground,
  failedWrite,
}: PlaySlice & StorageSlice & { inForeground: boolean }) =>
  session?.type === 'rehearsal' && session.status === 'inProgress' && inForeground && !failedWrite;

export const playSlice: Slice<PlaySlice, StorageSlice & BankSlice> = (set, get) => {
  const stopwatch = createStopwatch(() => get().device.clock.elapsed());
  const now = () => get().device.clock.now();
  let saving: Promise<void> = Promise.resolve();

  async function catchUp() {
    const { session, savedSession, write } = get();
    if (!session || !savedSession || session === savedSession) return;
    const stored = await write((sql) =>
      saveProgress(sql, savedSession, session, now().toISOString())
    );
    if (get().savedSession !== savedSession) return;
    set(stored ? { savedSession: session } : { session: savedSession });
  }

  /** Time goes in first, so that nothing counts after 0:00. */
  function apply(...events: SessionEvent[]) {
    const { session } = get();
    if (!session) return saving;
    const spend: SessionEvent = { type: 'spend', seconds: stopwatch.take() };
    const next = [spend, ...events].reduce(
      (state, event) => advance(state, event, now().toISOString()),
      session
    );
    if (next.status !== 'inProgress') stopwatch.clear();
    set({ session: next, unspentSeconds: 0 });
    return (saving = saving.then(catchUp));
  }

  async function createSession(learner: Learner, request: SessionRequest) {
    const bank = await get().loadBank();
    if (!bank) return null;
    const stored = await get().write(async (sql) => {
      // An empty Retry starts nothing, so it must not abandon the open session.
      if (request.type === 'retry' && (await countOpenMistakes(sql, learner.id)) === 0) return null;
      const moment = now().toISOString();
      const open = await readOpenSession(sql, learner.id);
      if (open) await saveProgress(sql, open, advance(open, { type: 'quit' }, moment), moment);
      const session = await composeSession(sql, bank, learner, request, now());
      return session && { session, newAreas: await readNewAreas(sql, session) };
    });
    if (!stored?.result) return null;
    get().resumeSession(stored.result.session);
    return stored.result;
  }

  return {
    session: null,
    isStartingSession: false,
    savedSession: null,
    unspentSeconds: 0,
    hiddenCountdownSessionId: null,
    setCountdownHidden: (hidden) =>
      set({ hiddenCountdownSessionId: hidden ? get().session!.id : null }),
    send: apply,

    async beginSession(learner, request) {
      set({ isStartingSession: true });
      const created = await createSession(learner, request);
      set({ isStartingSession: false });
      return created;
    },

    resumeSession(session) {
      // `session` may have been read before its last save, or before a newer session replaced it.
      const current = get().session;
      if (current?.profileId === session.profileId && current.ordinal >= session.ordinal) return;
      stopwatch.clear();
      set({ session, savedSession: session, unspentSeconds: 0 });
    },

    runClock() {
      stopwatch.start();
      const ticker = setInterval(() => {
        const seconds = stopwatch.seconds();
        const due = Math.min(SAVE_AFTER_SECONDS, get().session?.remainingSeconds ?? Infinity);
        if (seconds >= due) void apply();
        else if (seconds !== get().unspentSeconds) set({ unspentSeconds: seconds });
      }, TICK_MS);
      return () => {
        clearInterval(ticker);
        stopwatch.stop();
        void apply();
      };
    },
  };
};
