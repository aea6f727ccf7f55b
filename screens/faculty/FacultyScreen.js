import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import LastUpdatedBanner from '../../components/content/LastUpdatedBanner';
import FacultyList from '../../components/faculty/FacultyList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import SegmentedControl from '../../components/ui/SegmentedControl';
import StatusView from '../../components/ui/StatusView';
import { useSearchQuery } from '../../components/ui/useSearchQuery';
import { selectFacultySearch } from '../../util/state/contentSlice';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'international', label: 'International' },
  { value: 'national', label: 'National' },
];

function NoSpeakers({ query, scope }) {
  if (!query) {
    return (
      <StatusView
        icon={Users}
        title={scope === 'all' ? 'No speakers yet' : `No ${scope} speakers yet`}
        message="They will appear here as soon as the organisers announce them."
      />
    );
  }
  return (
    <StatusView
      icon={SearchX}
      title={`No speakers match '${query}'`}
      message={
        scope === 'all'
          ? 'Check the spelling, or try a country or an affiliation.'
          : 'Check the spelling, or switch to All.'
      }
    />
  );
}

export default function FacultyScreen() {
  const searchFaculty = useSelector(selectFacultySearch);
  const { text, setText, query } = useSearchQuery();
  const [scope, setScope] = useState('all');
  const speakers = useMemo(
    () => searchFaculty(query).filter((speaker) => scope === 'all' || speaker.scope === scope),
    [query, scope, searchFaculty],
  );

  return (
    <Screen
      header={
        <>
          <LastUpdatedBanner />
          <SearchField
            label="Search faculty"
            placeholder="Name, country or affiliation"
            value={text}
            onChangeText={setText}
          />
          <SegmentedControl
            label="Faculty"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        </>
      }
    >
      <FacultyList
        resetKey={`${scope} ${query}`}
        speakers={speakers}
        emptyState={<NoSpeakers query={query} scope={scope} />}
      />
    </Screen>
  );
}
