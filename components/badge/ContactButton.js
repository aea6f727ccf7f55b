import { useOpenTab } from '../../context/useOpenTab';
import Button from '../ui/Button';

export default function ContactButton({ variant = 'secondary' }) {
  const openTab = useOpenTab();
  return (
    <Button
      label="Contact the team"
      variant={variant}
      onPress={() => openTab('Visit', { section: 'contact' })}
    />
  );
}
