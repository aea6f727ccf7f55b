import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import ListRow from '../ui/ListRow';
import SpeakerAvatar from './SpeakerAvatar';

export default function SpeakerRow({ speaker }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<SpeakerAvatar speaker={speaker} />}
      title={speaker.fullName}
      subtitle={speaker.title}
      trailingText={speaker.country}
      onPress={() => navigation.navigate('Speaker', { id: speaker.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
