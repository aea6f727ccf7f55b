import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import SyncRefreshControl from '../content/SyncRefreshControl';
import { useIsTablet } from '../ui/layout';
import List from '../ui/List';
import { useTheme } from '../ui/theme';
import SpeakerRow from './SpeakerRow';

const getSpeakerId = (speaker) => speaker.id;

/** `speakers` in one column, or two on a tablet. */
export default function FacultyList({ speakers, ...props }) {
  const { colors } = useTheme();
  const columnCount = useIsTablet() ? 2 : 1;

  const renderSpeaker = useCallback(
    ({ item: speaker, index }) => (
      <View style={columnCount > 1 && (index % 2 ? styles.rightCell : styles.leftCell)}>
        {index >= columnCount && (
          <View style={[styles.divider, { backgroundColor: colors.outline }]} />
        )}
        <SpeakerRow speaker={speaker} />
      </View>
    ),
    [colors, columnCount],
  );

  return (
    <List
      key={columnCount}
      data={speakers}
      numColumns={columnCount}
      keyExtractor={getSpeakerId}
      renderItem={renderSpeaker}
      refreshControl={<SyncRefreshControl />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  leftCell: { marginRight: 12 },
  rightCell: { marginLeft: 12 },
  divider: { height: 1, marginLeft: 60 },
});
