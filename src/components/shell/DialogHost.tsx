import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { DialogContext, type DialogRequest } from '@/hooks/useDialog';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { troubleStrings } from '@/i18n/trouble';
import { palette, radius, space } from '@/theme';
import { Copy, PillButton, share } from '../primitives';
import { TapGuard } from './TapGuard';

const CARD_WIDTH = { regular: 420, landscape: 620 };

function DialogCard({ request, close }: { request: DialogRequest; close: () => void }) {
  const { height, fontScale, isShort } = useWindow();
  const { title, message, body, actions } = request;
  const maxWidth = CARD_WIDTH[isShort ? 'landscape' : 'regular'] * fontScale;
  return (
    <View style={[styles.card, { maxWidth, maxHeight: height - space.xl }]}>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.content}>
        <Copy variant="title" role="heading" centered>
          {title}
        </Copy>
        {message && (
          <Copy color={palette.quiet} centered>
            {message}
          </Copy>
        )}
        {body}
      </ScrollView>
      <View style={[styles.buttons, isShort && styles.buttonRow]}>
        {actions.map(({ label, icon, destructive, onPress }, at) => (
          <PillButton
            key={label}
            label={label}
            icon={icon}
            look={destructive ? 'destructive' : at === 0 ? 'primary' : 'soft'}
            onPress={() => {
              close();
              onPress?.();
            }}
            style={isShort && share}
          />
        ))}
      </View>
    </View>
  );
}

function useFailedWriteRequest(): DialogRequest | null {
  const failedWrite = usePonderoo((state) => state.failedWrite);
  const strings = useStrings(troubleStrings);
  return (
    failedWrite && {
      title: strings.notSavedTitle,
      message: strings.notSavedDetail,
      actions: [
        { label: strings.tryAgain, icon: RotateCw, onPress: () => failedWrite.decide(true) },
        { label: strings.notNow, icon: X, onPress: () => failedWrite.decide(false) },
      ],
    }
  );
}

/** The app's one dialog. There is a single Modal, because iOS cannot present two at once. */
export function DialogHost({ children }: { children: ReactNode }) {
  const store = usePonderooStore();
  const [asked, setAsked] = useState<DialogRequest | null>(null);
  const failedWriteRequest = useFailedWriteRequest();
  const request = failedWriteRequest ?? asked;

  const present = useCallback(
    (next: DialogRequest | null) => {
      store.getState().changeScene();
      setAsked(next);
    },
    [store]
  );
  // A failed write closes only through its own actions, and the dialog under it then returns.
  const close = () => {
    if (!failedWriteRequest) present(null);
  };

  // A parent's confirmation, such as Delete, must not outlive the Parent Area's lock.
  useEffect(
    () =>
      store.subscribe(({ parentAdmitted }, previous) => {
        if (previous.parentAdmitted && !parentAdmitted) setAsked(null);
      }),
    [store]
  );

  return (
    <DialogContext value={present}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={request.title}
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          onRequestClose={close}
        >
          <View style={styles.stage} onAccessibilityEscape={close}>
            <View
              style={styles.scrim}
              onStartShouldSetResponder={() => true}
              onResponderRelease={close}
            />
            <DialogCard request={request} close={close} />
          </View>
          <TapGuard />
        </Modal>
      )}
      {!request && <TapGuard />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  card: {
    width: '100%',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  buttons: { gap: space.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  content: { gap: space.sm, paddingVertical: space.sm },
});
