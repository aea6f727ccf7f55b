import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import SyncRefreshControl from '../content/SyncRefreshControl';
import { useIsNarrow, useIsTablet } from '../ui/layout';
import List from '../ui/List';
import { useTheme } from '../ui/theme';
import SpeakerRow from './SpeakerRow';

const getSpeakerId = (speaker) => speaker.id;

/** `speakers` in one column, or two on a tablet. */
export default function FacultyList({ speakers, ...props }) {
  const { colors } = useTheme();
  const columnCount = useIsTablet() ? 2 : 1;
  const isNarrow = useIsNarrow() || columnCount > 1;

  const renderSpeaker = useCallback(
    ({ item: speaker, index }) => (
      <View style={columnCount > 1 && (index % 2 ? styles.rightCell : styles.leftCell)}>
        {index >= columnCount && (
          <View style={[styles.divider, { backgroundColor: colors.outline }]} />
        )}
        <SpeakerRow speaker={speaker} isNarrow={isNarrow} />
      </View>
    ),
    [colors, columnCount, isNarrow],
  );

  return (
    <List
      key={columnCount}
      data={speakers}
      // FlashList does not re-render a row when only its index changes, as it does after a search.
      extraData={speakers}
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
