import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasContent } from '../../util/state/contentSlice';
import { selectAgendaView, setAgendaView } from '../../util/state/settingsSlice';
import IconButton from '../ui/IconButton';

export default function AgendaViewButton() {
  const dispatch = useDispatch();
  const isGrid = useSelector(selectAgendaView) === 'grid';
  const hasContent = useSelector(selectHasContent);
  if (!hasContent) return null;
  return (
    <IconButton
      icon={isGrid ? List : Columns3}
      label={isGrid ? 'Show list' : 'Show hall grid'}
      onPress={() => dispatch(setAgendaView(isGrid ? 'list' : 'grid'))}
    />
  );
}
