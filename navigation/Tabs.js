import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';

import AgendaViewButton from '../components/agenda/AgendaViewButton';
import AgendaScreen from '../screens/agenda/AgendaScreen';
import BadgeScreen from '../screens/badge/BadgeScreen';
import FacultyScreen from '../screens/faculty/FacultyScreen';
import HomeScreen from '../screens/home/HomeScreen';
import VisitScreen from '../screens/visit/VisitScreen';
import LinkButton from './LinkButton';
import { renderHeader, requireContent, requireFaculty } from './screenParts';
import TabBar from './TabBar';

function createTabOptions(title, Icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
  };
}

export default createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: ({ theme }) => ({
    header: renderHeader,
    tabBarInactiveTintColor: theme.colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
    tabBarAllowFontScaling: false,
  }),
  screens: {
    Home: {
      screen: HomeScreen,
      linking: '',
      layout: requireContent,
      options: {
        ...createTabOptions('Home', House),
        headerRight: () => <LinkButton screen="Settings" icon={Settings} label="Settings" />,
      },
    },
    Agenda: {
      screen: AgendaScreen,
      linking: 'agenda',
      layout: requireContent,
      options: {
        ...createTabOptions('Agenda', CalendarDays),
        headerLeft: () => (
          <LinkButton screen="SessionSearch" icon={Search} label="Search sessions" />
        ),
        headerRight: () => (
          <>
            <AgendaViewButton />
            <LinkButton screen="MyAgenda" icon={Star} label="My agenda" />
          </>
        ),
      },
    },
    Faculty: {
      screen: FacultyScreen,
      linking: 'faculty',
      layout: requireFaculty,
      options: createTabOptions('Faculty', Users),
    },
    Badge: { screen: BadgeScreen, linking: 'badge', options: createTabOptions('Badge', QrCode) },
    Visit: {
      screen: VisitScreen,
      linking: 'visit',
      layout: requireContent,
      options: createTabOptions('Visit', MapPin),
    },
  },
});
