import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { LINE_HEIGHT } from '../../util/grid/gridLayout';
import { selectIsStarred } from '../../util/state/personalSlice';
import { formatTimeRange } from '../../util/time/format';
import SessionLink from '../agenda/SessionLink';
import Text from '../ui/Text';
import { RADIUS, useTheme } from '../ui/theme';
import { GRID_MAX_FONT_SCALE, useGridFontScale } from './useGridFontScale';

const MARGIN = 2;
const BORDER_WIDTH = 1.5;
const VERTICAL_PADDING = 4;

function SessionBlock({ block: { session, top, left, width, height } }) {
  const { colors, tones, getAccent } = useTheme();
  const fontScale = useGridFontScale();
  const isStarred = useSelector((state) => selectIsStarred(state, session.id));
  const { color, backgroundColor } =
    session.type === 'break' ? tones.neutral : getAccent(session.hall.colorIndex);
  const textHeight = height - 2 * (MARGIN + BORDER_WIDTH + VERTICAL_PADDING);
  const titleLineCount = Math.floor(textHeight / (LINE_HEIGHT * fontScale)) - 1;

  return (
    <View style={[styles.frame, { top, left, width, height }]}>
      {/* An opaque base hides the hour lines behind the tint. */}
      <View style={[styles.base, { backgroundColor: colors.background }]}>
        <SessionLink
          session={session}
          statusLabels={isStarred ? ['starred'] : []}
          style={[
            styles.block,
            { backgroundColor, borderColor: isStarred ? color : 'transparent' },
          ]}
        >
          <View style={styles.timeRow}>
            <Text
              variant="tag"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={{ color }}
            >
              {formatTimeRange(session)}
            </Text>
            {isStarred && <Star size={13} color={color} fill={color} />}
          </View>
          <Text
            variant="captionStrong"
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.title}
          >
            {session.title}
          </Text>
        </SessionLink>
      </View>
    </View>
  );
}

export default memo(SessionBlock);

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: MARGIN },
  base: { flex: 1, borderRadius: RADIUS.control },
  block: {
    flex: 1,
    gap: 1,
    paddingHorizontal: 7,
    paddingVertical: VERTICAL_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { lineHeight: LINE_HEIGHT },
});
