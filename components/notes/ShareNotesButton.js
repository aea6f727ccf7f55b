import Share from 'lucide-react-native/icons/share';
import { useSelector } from 'react-redux';

import { useShare } from '../../context/useShare';
import { createNotesText } from '../../util/agenda/sessionExport';
import { selectZoneLabel } from '../../util/state/contentSlice';
import { selectNotes } from '../../util/state/personalSlice';
import IconButton from '../ui/IconButton';

export default function ShareNotesButton() {
  const shareText = useShare();
  const notes = useSelector(selectNotes);
  const zoneLabel = useSelector(selectZoneLabel);

  if (notes.length === 0) return null;
  return (
    <IconButton
      icon={Share}
      label="Share notes"
      onPress={() => shareText(createNotesText(notes, zoneLabel))}
    />
  );
}
