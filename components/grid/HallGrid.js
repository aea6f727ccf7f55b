import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useNow } from '../../context/NowContext';
import { createGridLayout, isInArea } from '../../util/grid/gridLayout';
import SyncRefreshControl from '../content/SyncRefreshControl';
import HallLabels from './HallLabels';
import SessionBlock from './SessionBlock';
import { GUTTER_WIDTH, HourLines, NowLine } from './TimeLines';
import { useGridFontScale } from './useGridFontScale';

const EDGE_PADDING = 12;
/** Blocks are mounted up to this far outside the window, and re-evaluated in steps of this size. */
const RENDER_MARGIN = 150;
const SPACE_ABOVE_NOW = 160;

function roundOffset(offset) {
  'worklet';
  return Math.round(offset / RENDER_MARGIN) * RENDER_MARGIN;
}

/** One day's `sessions` in a column per hall. On the current day it opens at the current time. */
export default function HallGrid({ halls, sessions }) {
  const window = useWindowDimensions();
  const fontScale = useGridFontScale();
  const insets = useSafeAreaInsets();
  const nowMs = useNow();
  const availableWidth = window.width - insets.left - insets.right - GUTTER_WIDTH - EDGE_PADDING;
  const { scale, columns, blocks, width } = useMemo(
    () => createGridLayout({ halls, sessions, availableWidth, fontScale }),
    [availableWidth, fontScale, halls, sessions],
  );
  const isNowInGrid = scale.startMs <= nowMs && nowMs <= scale.endMs;

  const [initialScrollY] = useState(
    isNowInGrid ? Math.max(0, scale.getOffset(nowMs) - SPACE_ABOVE_NOW) : 0,
  );
  const [scrollY, setScrollY] = useState(roundOffset(initialScrollY));
  const [scrollX, setScrollX] = useState(0);
  const deferredScrollY = useDeferredValue(scrollY);
  const deferredScrollX = useDeferredValue(scrollX);
  const renderedArea = {
    top: deferredScrollY - 2 * RENDER_MARGIN,
    bottom: deferredScrollY + window.height + RENDER_MARGIN,
    left: deferredScrollX - RENDER_MARGIN,
    right: deferredScrollX + window.width + RENDER_MARGIN,
  };

  const verticalRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const horizontalOffset = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    horizontalOffset.set(contentOffset.x);
    scheduleOnRN(setScrollX, roundOffset(contentOffset.x));
  });

  function applyInitialScroll() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    verticalRef.current.scrollTo({ y: initialScrollY, animated: false });
  }

  return (
    <View style={[styles.grid, { marginLeft: insets.left, marginRight: insets.right }]}>
      <HallLabels columns={columns} scrollOffset={horizontalOffset} />
      <ScrollView
        ref={verticalRef}
        refreshControl={<SyncRefreshControl />}
        onContentSizeChange={applyInitialScroll}
        onScroll={({ nativeEvent }) => setScrollY(roundOffset(nativeEvent.contentOffset.y))}
        scrollEventThrottle={16}
        contentContainerStyle={styles.verticalContent}
      >
        <View style={{ height: scale.height }}>
          <HourLines scale={scale} />
          <Animated.ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            onScroll={handleHorizontalScroll}
            scrollEventThrottle={16}
            style={styles.columns}
          >
            <View style={{ width: width + EDGE_PADDING, height: scale.height }}>
              {blocks
                .filter((block) => isInArea(block, renderedArea))
                .map((block) => (
                  <SessionBlock key={block.session.id} block={block} />
                ))}
            </View>
          </Animated.ScrollView>
          {isNowInGrid && <NowLine nowMs={nowMs} top={scale.getOffset(nowMs)} />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  verticalContent: { paddingVertical: EDGE_PADDING },
  columns: { marginLeft: GUTTER_WIDTH },
});
