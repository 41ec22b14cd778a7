import Settings from 'lucide-react-native/icons/settings';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { useStack } from '@/navigation/routes';
import { RoundButton } from '../primitives';

export function GearButton() {
  const stack = useStack();
  const { parentArea } = useStrings(commonStrings);
  return (
    <RoundButton
      label={parentArea}
      icon={Settings}
      onPress={() => stack.navigate('ParentCheck', { opens: 'ParentArea' })}
    />
  );
}
