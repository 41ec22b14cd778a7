import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { AreaEmblem } from '@/components/home';
import {
  Copy,
  grow,
  mascotFiles,
  Notice,
  Page,
  PillButton,
  RoundButton,
  Row,
} from '@/components/primitives';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useSessionExits } from '@/hooks/useSessionExits';
import { useStrings } from '@/hooks/useStrings';
import { useReadAloud } from '@/hooks/useVoice';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { radius, space, tones } from '@/theme';

export function BreakScreen() {
  const strings = useStrings(playerStrings);
  const { areas } = useStrings(commonStrings);
  const askToLeave = useSessionExits();
  const send = usePonderoo((state) => state.send);
  const area = usePonderoo(({ session }) => session!.currentArea!);
  useReadAloud(`${strings.breakTitle}. ${strings.breakDetail}`);

  return (
    <Page
      centered
      header={<RoundButton label={strings.leave} icon={X} onPress={askToLeave} />}
      footer={
        <PillButton
          label={strings.continue}
          icon={Play}
          size="large"
          onPress={() => void send({ type: 'endBreak' })}
          style={grow}
        />
      }
    >
      <Notice
        picture={mascotFiles.cheering}
        title={strings.breakTitle}
        detail={strings.breakDetail}
      />
      <Row wrap style={[styles.next, { backgroundColor: tones[area].tint }]}>
        <AreaEmblem area={area} size={44} />
        <Copy variant="strong" color={tones[area].strong} centered>
          {strings.upNext(areas[area])}
        </Copy>
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  next: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: space.snug,
    padding: space.md,
    borderRadius: radius.xl,
  },
});
