import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { putNote, selectNote } from '../../util/state/personalSlice';
import Text from '../ui/Text';
import TextField from '../ui/TextField';

/** Keeps all notes and stars well inside the 2 MB that Android can read back from one row. */
const MAX_NOTE_LENGTH = 5000;

/** The note of one session, saved on every keystroke. */
export default function NoteField({ sessionId, sessionTitle, startsAt, ...props }) {
  const dispatch = useDispatch();
  const text = useSelector((state) => selectNote(state, sessionId)?.text ?? '');

  return (
    <>
      <TextField
        label="My note"
        icon={NotebookPen}
        placeholder="Add a note. It stays on this phone."
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={(newText) =>
          dispatch(putNote({ sessionId, sessionTitle, startsAt, text: newText }))
        }
        style={styles.input}
        {...props}
      />
      {text.length >= MAX_NOTE_LENGTH && (
        <Text role="alert" variant="caption" color="warning">
          This note is full. A note holds up to 5,000 characters.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, maxHeight: 200, fontSize: 15, lineHeight: 21 },
});
