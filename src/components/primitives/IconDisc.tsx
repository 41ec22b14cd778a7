import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TARGET, tones, type ToneName } from '@/theme';

export function Disc({
  size = TARGET,
  color,
  children,
}: {
  size?: number;
  color: string;
  children?: ReactNode;
}) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

export function IconDisc({ icon: Icon, tone = 'accent' }: { icon: LucideIcon; tone?: ToneName }) {
  return (
    <Disc color={tones[tone].tint}>
      <Icon color={tones[tone].strong} size={24} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
