import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { GUTTER, themedStyles, useTheme } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { t } from './messages';

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  tabs: { flexDirection: 'row', gap: GUTTER },
  tab: { borderBottomWidth: 3, borderColor: theme.surface, paddingTop: 3 },
  chosen: { borderColor: theme.accent },
  now: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));

export function ListTabs({
  demos,
  onChoose,
  onNow,
}: {
  demos: boolean;
  onChoose(demos: boolean): void;
  onNow?: () => void;
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {[t('sessions'), t('demos')].map((label, index) => {
          const chosen = demos === (index === 1);
          return (
            <Touch
              key={index}
              role="tab"
              aria-selected={chosen}
              label={label}
              style={[styles.tab, chosen && styles.chosen]}
              onPress={() => onChoose(index === 1)}
            >
              <Text strong tone={chosen ? 'ink' : 'muted'}>
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
      {onNow && (
        <Touch label={t('jumpToNow')} style={styles.now} onPress={onNow}>
          <Clock size={18} color={theme.accent} />
          <Text strong tone="accent">
            {t('now')}
          </Text>
        </Touch>
      )}
    </View>
  );
}
