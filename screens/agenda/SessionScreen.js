import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import SessionSummary from '../../components/agenda/SessionSummary';
import { useStar } from '../../components/agenda/useStar';
import MissingItemScreen from '../../components/content/MissingItemScreen';
import SpeakerRow from '../../components/faculty/SpeakerRow';
import NoteField from '../../components/notes/NoteField';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import SectionHeader from '../../components/ui/SectionHeader';
import Text from '../../components/ui/Text';
import { selectSession } from '../../util/state/contentSlice';

function StarToggle({ session }) {
  const { isStarred, toggleStar } = useStar(session);
  return (
    <Button
      role="checkbox"
      aria-checked={isStarred}
      label={isStarred ? 'In My agenda' : 'Add to My agenda'}
      icon={isStarred ? Check : Star}
      variant={isStarred ? 'tonal' : 'primary'}
      onPress={toggleStar}
    />
  );
}

function SessionDetails({ session }) {
  const scrollRef = useRef(null);
  const isEditingNoteRef = useRef(false);

  // The note is last, so the end of the content keeps it above the keyboard as either one grows.
  function scrollToNote() {
    if (isEditingNoteRef.current) scrollRef.current.scrollToEnd();
  }

  return (
    <Screen footer={<StarToggle session={session} />}>
      <ScrollArea ref={scrollRef} onLayout={scrollToNote} onContentSizeChange={scrollToNote}>
        <SessionSummary session={session} />
        {session.description ? (
          <Text isParagraph selectable>
            {session.description}
          </Text>
        ) : null}
        {session.speakers.length > 0 && (
          <View>
            <SectionHeader title={session.speakers.length === 1 ? 'Speaker' : 'Speakers'} />
            {session.speakers.map((speaker) => (
              <SpeakerRow key={speaker.id} speaker={speaker} isNarrow />
            ))}
          </View>
        )}
        <SectionHeader title="My note" />
        <NoteField
          sessionId={session.id}
          sessionTitle={session.title}
          startsAt={session.startsAt}
          onFocus={() => (isEditingNoteRef.current = true)}
          onBlur={() => (isEditingNoteRef.current = false)}
        />
      </ScrollArea>
    </Screen>
  );
}

export default function SessionScreen({ route }) {
  const session = useSelector((state) => selectSession(state, route.params.id));

  if (!session) {
    return (
      <MissingItemScreen
        icon={CalendarX}
        title="This session is not in the programme"
        tab="Agenda"
        buttonLabel="Browse the agenda"
      />
    );
  }
  return <SessionDetails key={session.id} session={session} />;
}
