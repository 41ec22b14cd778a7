import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { playerStrings } from '@/i18n/player';
import { space } from '@/theme';
import { Copy, PillButton } from '../primitives';

interface HintPanelProps {
  hint: string | null;
  onAsk: () => void;
}

export const HintPanel = memo(function HintPanel({ hint, onAsk }: HintPanelProps) {
  const strings = useStrings(playerStrings);
  useAnnouncement(hint);
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.panel}>
      <PillButton
        label={strings.hint}
        icon={Lightbulb}
        look="soft"
        onPress={onAsk}
        style={styles.button}
      />
      <Copy testID="hint" centered>
        {hint}
      </Copy>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: space.snug,
    paddingTop: space.lg,
    paddingHorizontal: space.md,
  },
  button: { paddingHorizontal: space.lg },
});
