import type { SpeakerOutline } from '@conference/domain/programme/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpeakerText } from '../../data/programme/hooks';
import { usePictureUrl } from '../../data/server/hooks';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
});

export function SpeakerRow({ speaker }: { speaker: SpeakerOutline }): ReactElement {
  const text = useSpeakerText(speaker.id);
  return (
    <View style={styles.row}>
      <Avatar name={speaker.name} pictureUrl={usePictureUrl(text?.photoUrl)} />
      <View style={styles.names}>
        <Text strong>{speaker.name}</Text>
        {text?.organisation ? (
          <Text level="caption" tone="muted">
            {text.organisation}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
