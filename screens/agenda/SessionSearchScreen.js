import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import SessionList from '../../components/agenda/SessionList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import StatusView from '../../components/ui/StatusView';
import { useSearchQuery } from '../../components/ui/useSearchQuery';
import { createDayRows } from '../../util/agenda/listRows';
import { selectSessionSearch } from '../../util/state/contentSlice';

export default function SessionSearchScreen() {
  const searchSessions = useSelector(selectSessionSearch);
  const { text, setText, query } = useSearchQuery();
  const rows = useMemo(
    () => (query ? createDayRows(searchSessions(query)) : []),
    [query, searchSessions],
  );

  const emptyState = query ? (
    <StatusView
      icon={SearchX}
      title={`No sessions match '${query}'`}
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <StatusView
      icon={Search}
      title="Search both days"
      message="Look for a topic, a speaker or a hall."
    />
  );

  return (
    <Screen
      header={
        <SearchField
          label="Search sessions"
          placeholder="Title, speaker, hall or topic"
          value={text}
          onChangeText={setText}
          autoFocus
        />
      }
    >
      <SessionList resetKey={query} rows={rows} emptyState={emptyState} />
    </Screen>
  );
}
