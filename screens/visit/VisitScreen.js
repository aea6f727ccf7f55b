import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import SyncRefreshControl from '../../components/content/SyncRefreshControl';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import ScrollArea from '../../components/ui/ScrollArea';
import SectionHeader from '../../components/ui/SectionHeader';
import { SPACING } from '../../components/ui/theme';
import AttractionList from '../../components/visit/AttractionList';
import ContactRow from '../../components/visit/ContactRow';
import ContactShortcuts from '../../components/visit/ContactShortcuts';
import HotelRow from '../../components/visit/HotelRow';
import { useContactScroll } from '../../components/visit/useContactScroll';
import VenueCard from '../../components/visit/VenueCard';
import { selectContent } from '../../util/state/contentSlice';

export default function VisitScreen() {
  const { venue, hotels, attractions, contactChannels } = useSelector(selectContent);
  const hasContacts = contactChannels.length > 0;
  const { scrollRef, handleLayout } = useContactScroll(hasContacts);

  return (
    <Screen>
      <ScrollArea ref={scrollRef} refreshControl={<SyncRefreshControl />}>
        <View onLayout={handleLayout} style={styles.sections}>
          <VenueCard venue={venue} hotels={hotels} />
          <ContactShortcuts channels={contactChannels} />
          {hotels.length > 0 && <SectionHeader title="Partner hotels" />}
          {hotels.map((hotel, index) => (
            <HotelRow
              key={hotel.id}
              hotel={hotel}
              pinNumber={hotels.length > 1 ? index + 1 : null}
            />
          ))}
          <AttractionList title="Things to do" attractions={attractions} />
        </View>
        {hasContacts && (
          <>
            <SectionHeader title="Contact the team" />
            <Card style={styles.contacts}>
              {contactChannels.map((channel, index) => (
                <ContactRow key={index} channel={channel} />
              ))}
            </Card>
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.gap },
  contacts: { gap: SPACING.gap, padding: 14 },
});
