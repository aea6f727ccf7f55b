import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { describeOverlaps, findOverlaps } from '../../util/agenda/overlaps';
import { selectStarredSessions } from '../../util/state/personalSlice';
import SessionCard from './SessionCard';
import SwipeToRemove from './SwipeToRemove';
import { useRemoveStarWithUndo } from './useStar';
import { useUpdatedTags } from './useUpdatedTags';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from My agenda' }];

export default function StarredSessionRow({ session }) {
  const { fontScale } = useWindowDimensions();
  const removeStarWithUndo = useRemoveStarWithUndo();
  const updatedTags = useUpdatedTags(session);
  const overlapLabel = useSelector((state) => {
    const overlaps = findOverlaps(session, selectStarredSessions(state));
    return overlaps.length > 0 ? describeOverlaps(overlaps) : null;
  });
  const overlapTag = overlapLabel && {
    label: overlapLabel,
    icon: TriangleAlert,
    tone: 'warning',
    maxLineCount: Math.ceil(fontScale),
  };
  const removeSession = () => removeStarWithUndo(session.id);

  return (
    // The key keeps a recycled row from inheriting another session's swipe position.
    <SwipeToRemove key={session.id} onRemove={removeSession}>
      {(isSwiping) => (
        <SessionCard
          session={session}
          tags={updatedTags}
          warningTag={overlapTag}
          offersUndo
          linkProps={{
            accessibilityActions: ACCESSIBILITY_ACTIONS,
            onAccessibilityAction: removeSession,
            // The release of a swipe with a mouse is also a click.
            ...(isSwiping && { onPress: undefined }),
          }}
        />
      )}
    </SwipeToRemove>
  );
}
