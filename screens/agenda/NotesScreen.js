import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useSelector } from 'react-redux';

import BrowseAgendaButton from '../../components/agenda/BrowseAgendaButton';
import NoteCard from '../../components/notes/NoteCard';
import List from '../../components/ui/List';
import Screen from '../../components/ui/Screen';
import StatusView from '../../components/ui/StatusView';
import { selectNotes } from '../../util/state/personalSlice';

const getSessionId = (note) => note.sessionId;
const renderNote = ({ item: note }) => <NoteCard note={note} />;

export default function NotesScreen() {
  const notes = useSelector(selectNotes);
  return (
    <Screen>
      <List
        data={notes}
        keyExtractor={getSessionId}
        renderItem={renderNote}
        emptyState={
          <StatusView
            icon={NotebookPen}
            title="No notes yet"
            message="Open a session to write one. Your notes stay on this phone."
          >
            <BrowseAgendaButton />
          </StatusView>
        }
      />
    </Screen>
  );
}
