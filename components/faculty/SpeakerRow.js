import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import ListRow from '../ui/ListRow';
import SpeakerAvatar from './SpeakerAvatar';

function SpeakerRow({ speaker, isNarrow }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<SpeakerAvatar speaker={speaker} />}
      title={speaker.fullName}
      subtitle={speaker.title}
      trailingText={speaker.country}
      isNarrow={isNarrow}
      onPress={() => navigation.navigate('Speaker', { id: speaker.id })}
      style={styles.row}
    />
  );
}

export default memo(SpeakerRow);

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
