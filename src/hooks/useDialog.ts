import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useReadsAloud } from './useLearner';
import { useVoice } from './useVoice';

export interface DialogAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress?: () => void;
}

export interface DialogRequest {
  title: string;
  message?: string;
  body?: ReactNode;
  /** The first is the safe one. Each closes the dialog, as do Android's Back and a tap outside. */
  actions: [DialogAction, ...DialogAction[]];
}

export const DialogContext = createContext<(request: DialogRequest | null) => void>(() => {});

export function useDialog() {
  const present = use(DialogContext);
  const readsAloud = useReadsAloud();
  const { say } = useVoice();
  return useMemo(
    () => ({
      show(request: DialogRequest) {
        present(request);
        const lines = [
          request.title,
          request.message,
          ...request.actions.map((a) => `${a.label}.`),
        ];
        if (readsAloud) void say(lines.filter(Boolean).join(' '));
      },
      close: () => present(null),
    }),
    [present, readsAloud, say]
  );
}
