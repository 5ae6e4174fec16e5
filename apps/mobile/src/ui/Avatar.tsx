import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, useTheme } from './theme';

const styles = StyleSheet.create({
  frame: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

/** Initials, which a picture covers once it has loaded. */
export function Avatar({
  name,
  company,
  pictureUrl,
}: {
  name: string;
  company?: boolean;
  pictureUrl?: string;
}): ReactElement {
  const initials = name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('');
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: useTheme().band, borderRadius: company ? RADIUS : 20 }]}
    >
      <Text strong tone="accent" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
      {pictureUrl ? <Image source={{ uri: pictureUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
