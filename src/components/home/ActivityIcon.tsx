import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import type { PlanActivity } from '@/services/plan/dailyActivity';
import { TARGET, tones } from '@/theme';
import { Art, Disc, IconDisc, mascotFiles } from '../primitives';
import { AreaEmblem } from './AreaEmblem';

export function ActivityIcon({ activity }: { activity: PlanActivity }) {
  switch (activity.type) {
    case 'practice':
      return (
        <Disc color={tones[activity.area].tint}>
          <AreaEmblem area={activity.area} size={30} />
        </Disc>
      );
    case 'rehearsal':
      return <IconDisc icon={Timer} tone={activity.area} />;
    case 'quick':
      return <IconDisc icon={Shuffle} />;
    case 'rest':
      return <IconDisc icon={Sun} tone="right" />;
    case 'done':
      return <IconDisc icon={Check} tone="right" />;
    case 'testDay':
      return <Art source={mascotFiles.cheering} size={TARGET} />;
  }
}
