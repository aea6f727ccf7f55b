import Screen from './Screen';
import ScrollArea from './ScrollArea';
import StatusView from './StatusView';

/** A screen that holds only a StatusView. */
export default function StatusScreen(props) {
  return (
    <Screen>
      <ScrollArea>
        <StatusView {...props} />
      </ScrollArea>
    </Screen>
  );
}
