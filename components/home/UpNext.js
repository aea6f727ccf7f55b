import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import { useSelector } from 'react-redux';

import { useNow } from '../../context/NowContext';
import { selectStarredSessions } from '../../util/state/personalSlice';
import BrowseAgendaButton from '../agenda/BrowseAgendaButton';
import ZoneLabel from '../content/ZoneLabel';
import Card from '../ui/Card';
import SectionHeader from '../ui/SectionHeader';
import StatusView from '../ui/StatusView';
import UpNextCard from './UpNextCard';

const SESSION_COUNT = 3;

const NO_STARS = { icon: Star, title: 'Star sessions to see them here' };
const ALL_ENDED = {
  icon: CircleCheck,
  tone: 'success',
  title: 'Your starred sessions have all ended',
};

export default function UpNext() {
  const nowMs = useNow();
  const starredSessions = useSelector(selectStarredSessions);
  const nextSessions = starredSessions.filter(({ endMs }) => endMs > nowMs).slice(0, SESSION_COUNT);

  return (
    <>
      <SectionHeader title="Up next">{nextSessions.length > 0 && <ZoneLabel />}</SectionHeader>
      {nextSessions.map((session) => (
        <UpNextCard key={session.id} session={session} />
      ))}
      {nextSessions.length === 0 && (
        <Card>
          <StatusView isCompact {...(starredSessions.length === 0 ? NO_STARS : ALL_ENDED)}>
            <BrowseAgendaButton />
          </StatusView>
        </Card>
      )}
    </>
  );
}
