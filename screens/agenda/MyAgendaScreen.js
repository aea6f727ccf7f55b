import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import BrowseAgendaButton from '../../components/agenda/BrowseAgendaButton';
import SessionList from '../../components/agenda/SessionList';
import StarredSessionRow from '../../components/agenda/StarredSessionRow';
import LastUpdatedBanner from '../../components/content/LastUpdatedBanner';
import Screen from '../../components/ui/Screen';
import StatusView from '../../components/ui/StatusView';
import { createDayRows } from '../../util/agenda/listRows';
import { selectStarredSessions } from '../../util/state/personalSlice';

const renderSession = (session) => <StarredSessionRow session={session} />;

export default function MyAgendaScreen() {
  const sessions = useSelector(selectStarredSessions);
  const rows = useMemo(() => createDayRows(sessions), [sessions]);

  return (
    <Screen header={<LastUpdatedBanner />}>
      <SessionList
        rows={rows}
        renderSession={renderSession}
        emptyState={
          <StatusView
            icon={Star}
            title="Your agenda is empty"
            message="Star the sessions you don't want to miss, and they will line up here."
          >
            <BrowseAgendaButton />
          </StatusView>
        }
      />
    </Screen>
  );
}
