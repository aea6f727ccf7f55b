import { assignLanes } from './lanes';
import { createTimeScale } from './timeScale';

const HOUR_HEIGHT = 150;
const MIN_COLUMN_WIDTH = 140;
const MIN_LANE_WIDTH = 116;

export const LINE_HEIGHT = 16;
/** The time line and the padding of a block. */
const BLOCK_FRAME_HEIGHT = 34;
const CHARACTERS_PER_LINE = 14;
const MIN_TITLE_LINE_COUNT = 2;
const MAX_TITLE_LINE_COUNT = 5;

function estimateBlockHeight(title) {
  const lineCount = Math.ceil(title.length / CHARACTERS_PER_LINE);
  const shownLineCount = Math.min(Math.max(lineCount, MIN_TITLE_LINE_COUNT), MAX_TITLE_LINE_COUNT);
  return BLOCK_FRAME_HEIGHT + shownLineCount * LINE_HEIGHT;
}

/**
 * Lays out one day's time-ordered `sessions` in a column per hall that has any. The columns grow
 * to fill `availableWidth`, and every size grows with `fontScale`.
 */
export function createGridLayout({ halls, sessions, availableWidth, fontScale }) {
  const scale = createTimeScale(sessions, {
    hourHeight: HOUR_HEIGHT * fontScale,
    getMinHeight: (session) => estimateBlockHeight(session.title) * fontScale,
  });

  const usedHalls = halls
    .map((hall) => {
      const placements = assignLanes(sessions.filter(({ hallId }) => hallId === hall.id));
      const laneWidths = placements.map(({ laneCount }) => laneCount * MIN_LANE_WIDTH);
      return { hall, placements, minWidth: Math.max(MIN_COLUMN_WIDTH, ...laneWidths) * fontScale };
    })
    .filter(({ placements }) => placements.length > 0);
  const minTotalWidth = usedHalls.reduce((sum, { minWidth }) => sum + minWidth, 0);
  const widthScaleFactor = Math.max(1, availableWidth / minTotalWidth);

  const columns = [];
  const blocks = [];
  let columnLeft = 0;
  for (const { hall, placements, minWidth } of usedHalls) {
    const columnWidth = minWidth * widthScaleFactor;
    columns.push({ hall, width: columnWidth });
    for (const { session, laneIndex, laneCount } of placements) {
      const top = scale.getOffset(session.startMs);
      const width = columnWidth / laneCount;
      const height = scale.getOffset(session.endMs) - top;
      blocks.push({ session, top, left: columnLeft + laneIndex * width, width, height });
    }
    columnLeft += columnWidth;
  }

  return { scale, columns, blocks, width: columnLeft };
}

export function isInArea(block, area) {
  return (
    block.left < area.right &&
    block.left + block.width > area.left &&
    block.top < area.bottom &&
    block.top + block.height > area.top
  );
}
