import { Image } from 'react-native';

/** A bundled picture that decorates: its meaning is always in the text or label beside it. */
export function Art({ source, size }: { source: number; size: number }) {
  return (
    <Image source={source} aria-hidden fadeDuration={0} style={{ width: size, height: size }} />
  );
}

export const mascotFiles = {
  pondering: require('@assets/brand/mascot.webp') as number,
  cheering: require('@assets/brand/mascot-cheer.webp') as number,
};
