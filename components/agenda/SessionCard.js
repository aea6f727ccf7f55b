import { StyleSheet, View } from 'react-native';

import { formatSpeakerNames } from '../../util/agenda/programme';
import { formatTimeRange, formatWeekday } from '../../util/time/format';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { TOUCH_TARGET } from '../ui/theme';
import WrapRow from '../ui/WrapRow';
import HallDot from './HallDot';
import SessionLink from './SessionLink';
import { getSessionType } from './sessionTypes';
import StarButton from './StarButton';

/**
 * @param {object} props
 * @param {import('../../util/agenda/programme').ProgrammeSession} props.session
 * @param {{ label: string, icon?: any, tone?: string }[]} [props.tags] Shown before the type's tag.
 * @param {object} [props.warningTag] Shown after the type's tag.
 * @param {boolean} [props.showsWeekday]
 * @param {boolean} [props.offersUndo] Offers Undo when the star is removed.
 * @param {object} [props.linkProps] Extra props for the card's button.
 */
export default function SessionCard({
  session,
  tags = [],
  warningTag,
  showsWeekday = false,
  offersUndo = false,
  linkProps,
  children,
}) {
  const weekday = showsWeekday ? `${formatWeekday(session.startsAt)} ` : '';
  const typeTag = session.type !== 'lecture' && getSessionType(session);
  const allTags = [...tags, typeTag, warningTag].filter(Boolean);

  return (
    <Card>
      <SessionLink
        session={session}
        statusLabels={allTags.map(({ label }) => label)}
        style={styles.link}
        {...linkProps}
      >
        <WrapRow style={styles.besideStar}>
          <Text variant="captionStrong" isTabular>
            {weekday + formatTimeRange(session)}
          </Text>
          <View style={styles.hall}>
            <HallDot hall={session.hall} />
            <Text variant="caption" color="textMuted" style={styles.hallName}>
              {session.hall.name}
            </Text>
          </View>
        </WrapRow>
        <Text variant="title" style={styles.besideStar}>
          {session.title}
        </Text>
        {session.speakers.length > 0 && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatSpeakerNames(session)}
          </Text>
        )}
        {allTags.length > 0 && (
          <WrapRow style={styles.tags}>
            {allTags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </WrapRow>
        )}
        {children}
      </SessionLink>
      <StarButton session={session} offersUndo={offersUndo} style={styles.star} />
    </Card>
  );
}

const CARD_PADDING = 14;

const styles = StyleSheet.create({
  link: { gap: 3, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  besideStar: { marginRight: TOUCH_TARGET - CARD_PADDING - 8 },
  hall: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  hallName: { flexShrink: 1 },
  tags: { marginTop: 3 },
  star: { position: 'absolute', top: 0, right: 1 },
});
