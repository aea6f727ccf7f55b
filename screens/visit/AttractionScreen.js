import Binoculars from 'lucide-react-native/icons/binoculars';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import MissingItemScreen from '../../components/content/MissingItemScreen';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import Text from '../../components/ui/Text';
import { RADIUS } from '../../components/ui/theme';
import AttractionList from '../../components/visit/AttractionList';
import AttractionPicture from '../../components/visit/AttractionPicture';
import { selectContent } from '../../util/state/contentSlice';

export default function AttractionScreen({ route }) {
  const { attractions } = useSelector(selectContent);
  const attraction = attractions.find(({ id }) => id === route.params.id);

  if (!attraction) {
    return (
      <MissingItemScreen
        icon={Binoculars}
        title="This place is not listed"
        tab="Visit"
        buttonLabel="Plan your visit"
      />
    );
  }

  return (
    <Screen>
      <ScrollArea>
        <AttractionPicture attraction={attraction} iconSize={56} borderRadius={RADIUS.hero} />
        <Text role="heading" variant="display" selectable style={styles.name}>
          {attraction.name}
        </Text>
        {attraction.description ? (
          <Text isParagraph selectable>
            {attraction.description}
          </Text>
        ) : null}
        <AttractionList
          title="More things to do"
          attractions={attractions.filter((other) => other !== attraction)}
        />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 6 },
});
