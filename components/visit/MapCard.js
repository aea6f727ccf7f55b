import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectIsContentStale } from '../../util/state/syncSlice';
import { MIN_DIAGRAM_HEIGHT } from '../../util/visit/diagramLayout';
import Card from '../ui/Card';
import { useContentPadding, useIsTablet } from '../ui/layout';
import { useTheme } from '../ui/theme';
import PinDiagram from './PinDiagram';

const TABLET_MAP_HEIGHT = 300;
const CARD_BORDER_WIDTH = 1;

/** A card with the map above its children. Without a native map or tiles it draws the diagram. */
export default function MapCard({ venue, hotels, children }) {
  const { NativeMap } = useServices();
  const { colors, isDark } = useTheme();
  // A network that fails a sync, such as a captive portal, serves no map tiles either.
  const isStale = useSelector(selectIsContentStale);
  const width = useWindowDimensions().width - 2 * (useContentPadding() + CARD_BORDER_WIDTH);
  const height = useIsTablet() ? TABLET_MAP_HEIGHT : MIN_DIAGRAM_HEIGHT;

  return (
    <Card>
      {NativeMap && !isStale ? (
        <View style={{ height, backgroundColor: colors.surfaceVariant }}>
          <NativeMap
            venue={venue}
            hotels={hotels}
            venueColor={colors.primary}
            hotelColor={colors.warning}
            isDark={isDark}
          />
        </View>
      ) : (
        <PinDiagram venue={venue} hotels={hotels} width={width} minHeight={height} />
      )}
      {children}
    </Card>
  );
}
