import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding, useIsTablet } from '../ui/layout';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';
import { RADIUS, SPACING } from '../ui/theme';
import Touchable from '../ui/Touchable';
import AttractionPicture from './AttractionPicture';

/** A titled carousel on a phone and a grid on a tablet. Renders nothing without `attractions`. */
export default function AttractionList({ title, attractions }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const paddingHorizontal = useContentPadding();

  if (attractions.length === 0) return null;

  const tiles = attractions.map((attraction) => (
    <Touchable
      key={attraction.id}
      aria-label={attraction.name}
      onPress={() => navigation.push('Attraction', { id: attraction.id })}
      style={[styles.tile, isTablet && styles.gridTile]}
    >
      <AttractionPicture attraction={attraction} iconSize={30} borderRadius={RADIUS.card} />
      <Text variant="bodyStrong">{attraction.name}</Text>
    </Touchable>
  ));

  return (
    <>
      <SectionHeader title={title} />
      {isTablet ? (
        <View style={styles.grid}>{tiles}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.carousel, { marginHorizontal: -paddingHorizontal }]}
          contentContainerStyle={{ paddingHorizontal, gap: SPACING.gap }}
        >
          {tiles}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: SPACING.screen },
  tile: { width: 150, gap: 8 },
  gridTile: { width: '31.9%' },
});
