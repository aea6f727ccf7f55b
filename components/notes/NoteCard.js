import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { selectZoneLabel } from '../../util/state/contentSlice';
import { putNote, selectNote } from '../../util/state/personalSlice';
import { formatDateTime } from '../../util/time/format';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import { SPACING } from '../ui/theme';
import Touchable from '../ui/Touchable';
import WrapRow from '../ui/WrapRow';

export default function NoteCard({ note }) {
  const navigation = useNavigation();
  const store = useStore();
  const { showToast } = useToast();
  const zoneLabel = useSelector(selectZoneLabel);

  // A removed session has no screen to open.
  const Body = note.isSessionRemoved ? View : Touchable;

  const openSession = () => navigation.navigate('Session', { id: note.sessionId });

  function deleteNote() {
    const storedNote = selectNote(store.getState(), note.sessionId);
    store.dispatch(putNote({ ...storedNote, text: '' }));
    showToast('Note deleted', {
      label: 'Undo',
      onPress: () => {
        const newerText = selectNote(store.getState(), note.sessionId)?.text;
        const text = newerText ? `${storedNote.text}\n${newerText}` : storedNote.text;
        store.dispatch(putNote({ ...storedNote, text }));
      },
    });
  }

  return (
    <Card style={styles.card}>
      <Body onPress={note.isSessionRemoved ? undefined : openSession} style={styles.body}>
        <Text variant="caption" color="textMuted" isTabular style={styles.besideButton}>
          {`${formatDateTime(note.startsAt)} ${zoneLabel}`}
        </Text>
        <Text variant="title" style={styles.besideButton}>
          {note.sessionTitle}
        </Text>
        {note.isSessionRemoved && (
          <WrapRow>
            <Tag label="No longer in the programme" icon={CalendarX} />
          </WrapRow>
        )}
        <Text isParagraph selectable={note.isSessionRemoved} style={styles.text}>
          {note.text.trim()}
        </Text>
      </Body>
      <IconButton
        icon={Trash}
        size={20}
        color="textMuted"
        label={`Delete note on ${note.sessionTitle}`}
        onPress={deleteNote}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap },
  body: { gap: 3, paddingHorizontal: 14, paddingVertical: 12 },
  besideButton: { marginRight: 28 },
  text: { marginTop: 4 },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
});
