import { useOpenTab } from '../../context/useOpenTab';
import Button from '../ui/Button';

export default function BrowseAgendaButton() {
  const openTab = useOpenTab();
  return <Button label="Browse the agenda" onPress={() => openTab('Agenda')} />;
}
