import { ParentChallenge } from '@/components/parentCheck';
import { Page } from '@/components/primitives';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import type { ScreenProps } from '@/navigation/routes';

export function ParentCheckScreen({ navigation, route }: ScreenProps<'ParentCheck'>) {
  const { title } = useStrings(parentCheckStrings);
  return (
    <Page title={title} centered>
      <ParentChallenge onPass={() => navigation.replace(route.params.opens)} />
    </Page>
  );
}
