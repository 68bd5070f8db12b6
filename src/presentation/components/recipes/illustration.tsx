import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function Illustration({ source }: { source: number }): ReactNode {
  return (
    <Image source={source} recyclingKey={String(source)} contentFit="contain" style={styles.fill} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
