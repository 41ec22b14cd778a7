import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import School from 'lucide-react-native/icons/school';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';
import { Copy, Notice, Page, Panel } from '@/components/primitives';
import { useStrings } from '@/hooks/useStrings';
import { aboutStrings } from '@/i18n/about';
import { parentAreaStrings } from '@/i18n/parentArea';
import { palette } from '@/theme';
import appConfig from '../../app.json';

const STATEMENTS = [
  { key: 'independence', icon: Compass },
  { key: 'results', icon: Sprout },
  { key: 'school', icon: School },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function AboutScreen() {
  const { about } = useStrings(parentAreaStrings);
  const strings = useStrings(aboutStrings);
  const { name, version } = appConfig.expo;
  return (
    <Page title={about}>
      <View>
        <Notice title={name} detail={strings.tagline} />
        <Copy variant="label" color={palette.quiet} centered>
          {strings.version(version)}
        </Copy>
      </View>
      {STATEMENTS.map(({ key, icon }) => (
        <Panel key={key} title={strings.statements[key].title} icon={icon}>
          <Copy>{strings.statements[key].body}</Copy>
        </Panel>
      ))}
      <Panel title={strings.credits} icon={Heart}>
        {strings.creditEntries.map(({ title, body }) => (
          <View key={title}>
            <Copy variant="strong">{title}</Copy>
            <Copy>{body}</Copy>
          </View>
        ))}
      </Panel>
    </Page>
  );
}
