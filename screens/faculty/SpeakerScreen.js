import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import SessionCard from '../../components/agenda/SessionCard';
import MissingItemScreen from '../../components/content/MissingItemScreen';
import ZoneLabel from '../../components/content/ZoneLabel';
import SpeakerAvatar from '../../components/faculty/SpeakerAvatar';
import DetailRow from '../../components/ui/DetailRow';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import SectionHeader from '../../components/ui/SectionHeader';
import Text from '../../components/ui/Text';
import { selectProgramme } from '../../util/state/contentSlice';

const SCOPE_LABELS = { international: 'International faculty', national: 'National faculty' };

export default function SpeakerScreen({ route }) {
  const programme = useSelector(selectProgramme);
  const speaker = programme.speakersById.get(route.params.id);

  if (!speaker) {
    return (
      <MissingItemScreen
        icon={UserX}
        title="This speaker is not in the programme"
        tab="Faculty"
        buttonLabel="Browse the faculty"
      />
    );
  }

  const sessions = programme.sessions.filter(({ speakerIds }) => speakerIds.includes(speaker.id));
  const subtitle = [speaker.title, speaker.credentials].filter(Boolean).join(' · ');

  return (
    <Screen>
      <ScrollArea>
        <View style={styles.profile}>
          <SpeakerAvatar speaker={speaker} size={104} />
          <Text role="heading" variant="display" isCentered selectable style={styles.name}>
            {speaker.fullName}
          </Text>
          {subtitle ? (
            <Text color="textMuted" isCentered>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <DetailRow icon={Building2} label="Affiliation" value={speaker.affiliation} />
        <DetailRow
          icon={Globe}
          label={SCOPE_LABELS[speaker.scope] ?? 'Country'}
          value={speaker.country}
        />
        {speaker.bio ? (
          <Text isParagraph selectable>
            {speaker.bio}
          </Text>
        ) : null}
        <SectionHeader title="Sessions">{sessions.length > 0 && <ZoneLabel />}</SectionHeader>
        {sessions.map((session) => (
          <SessionCard key={session.id} session={session} showsWeekday />
        ))}
        {sessions.length === 0 && <Text color="textMuted">No sessions announced yet.</Text>}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 4, marginBottom: 4 },
  name: { marginTop: 8 },
});
