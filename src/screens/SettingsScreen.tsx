import Languages from 'lucide-react-native/icons/languages';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Timer from 'lucide-react-native/icons/timer';
import Turtle from 'lucide-react-native/icons/turtle';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { AppLanguageChoices } from '@/components/learners';
import {
  AdaptiveRow,
  Copy,
  grow,
  Page,
  Panel,
  PillButton,
  RoundButton,
  Toggle,
} from '@/components/primitives';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useListen } from '@/hooks/useListen';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { parentAreaStrings } from '@/i18n/parentArea';
import { settingsStrings } from '@/i18n/settings';
import { steppedRate } from '@/services/settings';
import { palette, tones } from '@/theme';

export function SettingsScreen() {
  const { settings: title } = useStrings(parentAreaStrings);
  const strings = useStrings(settingsStrings);
  const settings = usePonderoo((state) => state.settings);
  const change = usePonderoo((state) => state.changeSettings);
  const listen = useListen();
  const rateText = strings.rate(Math.round(settings.speechRate * 100));
  useAnnouncement(rateText);

  const rateButton = (steps: number) => {
    const speechRate = steppedRate(settings.speechRate, steps);
    return {
      ink: tones.accent.strong,
      ground: tones.accent.tint,
      disabled: speechRate === settings.speechRate,
      onPress: () => void change({ speechRate }),
    };
  };

  return (
    <Page title={title}>
      <Panel title={strings.language} icon={Languages}>
        <AppLanguageChoices />
      </Panel>
      <Panel title={strings.sessions} icon={Puzzle}>
        <Toggle
          icon={Timer}
          title={strings.timer}
          detail={strings.timerDetail}
          on={settings.timerDefault}
          onChange={(timerDefault) => void change({ timerDefault })}
        />
        <Toggle
          icon={Vibrate}
          title={strings.haptics}
          detail={strings.hapticsDetail}
          on={settings.haptics}
          onChange={(haptics) => void change({ haptics })}
        />
      </Panel>
      <Panel title={strings.voice} icon={Volume2}>
        <AdaptiveRow
          leading={<RoundButton label={strings.slower} icon={Turtle} {...rateButton(-1)} />}
          trailing={<RoundButton label={strings.faster} icon={Rabbit} {...rateButton(1)} />}
        >
          <Copy centered style={grow}>
            {rateText}
          </Copy>
        </AdaptiveRow>
        <PillButton
          label={strings.testVoice}
          icon={Volume2}
          look="soft"
          onPress={() => void listen(strings.sample)}
        />
        <Copy variant="small" color={palette.quiet}>
          {strings.silentHelp}
        </Copy>
      </Panel>
    </Page>
  );
}
