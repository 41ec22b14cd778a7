import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { LinkCard, Page } from '@/components/primitives';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { parentAreaStrings } from '@/i18n/parentArea';
import type { ScreenProps } from '@/navigation/routes';

const SECTIONS = [
  { route: 'Profiles', name: 'profiles', icon: Users },
  { route: 'Settings', name: 'settings', icon: SlidersHorizontal },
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
