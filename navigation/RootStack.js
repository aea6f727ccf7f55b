import { createNativeStackNavigator } from '@react-navigation/native-stack';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import SessionActions from '../components/agenda/SessionActions';
import ShareNotesButton from '../components/notes/ShareNotesButton';
import MyAgendaScreen from '../screens/agenda/MyAgendaScreen';
import NotesScreen from '../screens/agenda/NotesScreen';
import SessionScreen from '../screens/agenda/SessionScreen';
import SessionSearchScreen from '../screens/agenda/SessionSearchScreen';
import SpeakerScreen from '../screens/faculty/SpeakerScreen';
import RegistrationScreen from '../screens/registration/RegistrationScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import AttractionScreen from '../screens/visit/AttractionScreen';
import HotelScreen from '../screens/visit/HotelScreen';
import { SESSION_PATH } from '../util/links/deepLinks';
import LinkButton from './LinkButton';
import { renderHeader, requireContent, requireFaculty } from './screenParts';
import Tabs from './Tabs';

export default createNativeStackNavigator({
  screenOptions: { header: renderHeader },
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false } },
    Session: {
      screen: SessionScreen,
      linking: SESSION_PATH,
      layout: requireContent,
      options: ({ route }) => ({
        title: 'Session',
        headerRight: () => <SessionActions sessionId={route.params.id} />,
      }),
    },
    SessionSearch: {
      screen: SessionSearchScreen,
      linking: 'search',
      layout: requireContent,
      options: { title: 'Search sessions' },
    },
    MyAgenda: {
      screen: MyAgendaScreen,
      linking: 'my-agenda',
      layout: requireContent,
      options: {
        title: 'My agenda',
        headerRight: () => <LinkButton screen="Notes" icon={NotebookPen} label="Notes" />,
      },
    },
    Notes: {
      screen: NotesScreen,
      linking: 'notes',
      options: { title: 'Notes', headerRight: () => <ShareNotesButton /> },
    },
    Speaker: {
      screen: SpeakerScreen,
      linking: 'speakers/:id',
      layout: requireFaculty,
      options: { title: 'Speaker' },
    },
    Registration: {
      screen: RegistrationScreen,
      linking: 'registration',
      layout: requireContent,
      options: { title: 'Registration' },
    },
    Hotel: {
      screen: HotelScreen,
      linking: 'hotels/:id',
      layout: requireContent,
      options: { title: 'Hotel' },
    },
    Attraction: {
      screen: AttractionScreen,
      linking: 'attractions/:id',
      layout: requireContent,
      options: { title: 'Things to do' },
    },
    Settings: { screen: SettingsScreen, linking: 'settings', options: { title: 'Settings' } },
  },
});
