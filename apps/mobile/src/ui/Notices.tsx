import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOffline } from '../data/server/hooks';
import { useNeedsUpdate } from '../data/server/service-info';
import { useStored } from '../data/store/hooks';
import { t } from './messages';
import { Text } from './Text';
import { GUTTER, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  notice: { backgroundColor: theme.warning, paddingHorizontal: GUTTER, paddingVertical: 6 },
}));

export const Notices = memo(function Notices(): ReactElement {
  const styles = useStyles();
  const notices = [
    useOffline() && t('offline'),
    useNeedsUpdate() && t('update'),
    useStored((store) => store.failing) && t('cannotSave'),
  ];
  return (
    <View aria-live="polite">
      {notices.filter(Boolean).map((notice) => (
        <Text key={String(notice)} level="caption" strong tone="surface" style={styles.notice}>
          {notice}
        </Text>
      ))}
    </View>
  );
});
