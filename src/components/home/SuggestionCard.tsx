import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDialog } from '@/hooks/useDialog';
import { useLearner } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { suggestionStrings } from '@/i18n/suggestion';
import type { Battery, PlanActivity } from '@/services/plan/dailyActivity';
import { batterySeconds } from '@/services/session/reading';
import type { SessionRequest } from '@/services/session/types';
import { palette, radius, space } from '@/theme';
import { AdaptiveRow, LinkCard, TitledText } from '../primitives';
import { ActivityIcon } from './ActivityIcon';

interface SuggestionCardProps {
  activity: PlanActivity;
  onStart: (request: SessionRequest) => void;
  style: StyleProp<ViewStyle>;
}

/** Today's plan activity: a button if it is a session, otherwise a message. */
export function SuggestionCard({ activity, onStart, style }: SuggestionCardProps) {
  const strings = useStrings(suggestionStrings);
  const { areas, sessionTypes } = useStrings(commonStrings);
  const { grade } = useLearner();
  const timed = usePonderoo(({ settings }) => settings.timerDefault);
  const dialog = useDialog();
  const icon = <ActivityIcon activity={activity} />;

  /** An accidental tap must not reveal a form's questions or start its timer. */
  const confirmRehearsal = ({ area, form }: Battery) =>
    dialog.show({
      title: strings.rehearsalTitle,
      message: strings.rehearsalDetail(timed ? batterySeconds(grade) / 60 : null),
      actions: [
        {
          label: strings.start,
          icon: Play,
          onPress: () => onStart({ type: 'rehearsal', areas: [area], form, timed }),
        },
        { label: strings.notNow, icon: X },
      ],
    });

  const renderButton = (detail: string, onPress: () => void) => (
    <LinkCard
      picture={icon}
      title={strings.title}
      detail={detail}
      onPress={onPress}
      style={style}
    />
  );

  switch (activity.type) {
    case 'quick':
      return renderButton(sessionTypes.quick, () => onStart(activity));
    case 'practice':
      return renderButton(`${sessionTypes.practice} · ${areas[activity.area]}`, () =>
        onStart(activity)
      );
    case 'rehearsal':
      return renderButton(`${sessionTypes.rehearsal} · ${areas[activity.area]}`, () =>
        confirmRehearsal(activity)
      );
    default:
      return (
        <AdaptiveRow accessible leading={icon} style={[styles.message, style, styles.borderless]}>
          <TitledText {...strings[activity.type]} />
        </AdaptiveRow>
      );
  }
}

const styles = StyleSheet.create({
  message: {
    gap: space.snug,
    padding: space.snug,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  borderless: { borderColor: palette.card },
});
