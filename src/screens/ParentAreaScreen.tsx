import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { LinkCard, Page } from '@/components/primitives';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import type { ScreenProps } from '@/navigation/routes';

const SECTIONS = [
  { route: 'Reports', name: 'reports', icon: ChartBar },
  { route: 'History', name: 'history', icon: ListChecks },
  { route: 'Plan', name: 'plan', icon: CalendarDays },
  { route: 'Worksheets', name: 'worksheets', icon: Printer },
  { route: 'Profiles', name: 'profiles', icon: Users },
  { route: 'Settings', name: 'settings', icon: SlidersHorizontal },
  { route: 'ParentPin', name: 'pin', icon: KeyRound },
  { route: 'About', name: 'about', icon: Info },
] as const;

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>) {
  const { parentArea } = useStrings(commonStrings);
  const strings = useStrings(parentAreaStrings);
  return (
    <Page title={parentArea}>
      {SECTIONS.map(({ route, name, icon }) => (
        <LinkCard
          key={route}
          icon={icon}
          title={strings[name]}
          detail={strings[`${name}Detail`]}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Page>
  );
}
