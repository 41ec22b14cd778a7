import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import type { Language } from '@/i18n/language';
import { planStrings } from '@/i18n/plan';
import type { PlanActivity } from '@/services/plan/dailyActivity';
import { skillWording } from '@/services/wording';
import { palette, space } from '@/theme';
import { ActivityIcon } from '../home';
import { AdaptiveRow, Copy, grow } from '../primitives';

function describeActivity(activity: PlanActivity, language: Language) {
  const { areas, form, sessionTypes } = commonStrings[language];
  const strings = planStrings[language];
  switch (activity.type) {
    case 'practice':
      return activity.skill
        ? `${strings.nextStep} · ${skillWording(activity.area, activity.skill).name[language]}`
        : `${sessionTypes.practice} · ${areas[activity.area]}`;
    case 'rehearsal':
      return `${form(activity.form)} · ${areas[activity.area]}`;
    case 'quick':
      return sessionTypes.quick;
    default:
      return strings[activity.type];
  }
}

interface ActivityRowProps {
  activity: PlanActivity;
  /** The activity's date or status. */
  caption: string;
  testID: string;
}

export function ActivityRow({ activity, caption, testID }: ActivityRowProps) {
  const language = useLanguage();
  return (
    <AdaptiveRow
      accessible
      testID={testID}
      leading={<ActivityIcon activity={activity} />}
      style={styles.row}
    >
      <View style={grow}>
        <Copy variant="small" color={palette.quiet}>
          {caption}
        </Copy>
        <Copy variant="strong">{describeActivity(activity, language)}</Copy>
      </View>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({ row: { gap: space.snug } });
