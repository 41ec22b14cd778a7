import { useLayoutEffect, type ReactNode } from 'react';
import { LearnerContext } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';

export function LearnerScope({ children }: { children: ReactNode }) {
  const learner = usePonderoo(({ learners, learnerId }) =>
    learners.find(({ id }) => id === learnerId)
  );
  return learner && <LearnerContext value={learner}>{children}</LearnerContext>;
}

export function ParentScope({ children }: { children: ReactNode }) {
  return usePonderoo(({ parentAdmitted }) => parentAdmitted) && children;
}

/** Acts as a screen is left, in a layout effect, which is before the next screen starts to speak. */
export function SceneWatcher({ sceneKey, forParents }: { sceneKey: string; forParents: boolean }) {
  const changeScene = usePonderoo((state) => state.changeScene);
  const dismissParent = usePonderoo((state) => state.dismissParent);
  useLayoutEffect(() => changeScene, [sceneKey, changeScene]);
  useLayoutEffect(() => (forParents ? dismissParent : undefined), [forParents, dismissParent]);
  return null;
}
