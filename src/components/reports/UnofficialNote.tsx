import Info from 'lucide-react-native/icons/info';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { palette } from '@/theme';
import { grow, Row } from '../primitives';
import { HelpText } from './HelpText';

export function UnofficialNote() {
  const { unofficial } = useStrings(commonStrings);
  return (
    <Row>
      <Info color={palette.quiet} size={16} />
      <HelpText style={grow}>{unofficial}</HelpText>
    </Row>
  );
}
