import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { t } from './messages';

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

export function EarlierButton({ count, onPress }: { count: number; onPress(): void }): ReactElement {
  const label = t('earlier', { count });
  return (
    <Touch label={label} style={styles.button} onPress={onPress}>
      <Text level="caption" strong tone="accent">
        {label}
      </Text>
    </Touch>
  );
}
