import type { TextProps } from 'react-native';
import { palette } from '@/theme';
import { Copy } from '../primitives';

/** Secondary text: counts, dates and explanations. */
export function HelpText(props: TextProps) {
  return <Copy variant="small" color={palette.quiet} {...props} />;
}
