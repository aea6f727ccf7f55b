import { useSelector } from 'react-redux';

import BadgeInvitation from '../../components/badge/BadgeInvitation';
import LastUpdatedBanner from '../../components/content/LastUpdatedBanner';
import SyncRefreshControl from '../../components/content/SyncRefreshControl';
import AfterEventCard from '../../components/home/AfterEventCard';
import EventHero from '../../components/home/EventHero';
import MovedSessionsNotice from '../../components/home/MovedSessionsNotice';
import Shortcuts from '../../components/home/Shortcuts';
import UpNext from '../../components/home/UpNext';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import { useNow } from '../../context/NowContext';
import { selectProgramme } from '../../util/state/contentSlice';
import { getEventPhase } from '../../util/time/eventDays';

export default function HomeScreen() {
  const programme = useSelector(selectProgramme);
  const phase = getEventPhase(programme, useNow());

  return (
    <Screen>
      <ScrollArea refreshControl={<SyncRefreshControl />}>
        <LastUpdatedBanner />
        <EventHero programme={programme} />
        <MovedSessionsNotice />
        <Shortcuts />
        {phase === 'before' && <BadgeInvitation />}
        {phase === 'after' ? <AfterEventCard /> : <UpNext />}
      </ScrollArea>
    </Screen>
  );
}
