import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import Button from '../ui/Button';
import Card from '../ui/Card';
import StatusView from '../ui/StatusView';

export default function AfterEventCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <StatusView
        isCompact
        icon={NotebookPen}
        title="Take the congress home"
        message="The programme, your stars and your notes stay on this phone."
      >
        <Button label="Open my notes" onPress={() => navigation.navigate('Notes')} />
      </StatusView>
    </Card>
  );
}
