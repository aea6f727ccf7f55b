import { createStaticNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { createNavigationTheme, useTheme } from '../components/ui/theme';
import { LINK_PREFIX } from '../util/links/deepLinks';
import RootStack from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

// `initialRouteName` puts the tabs under a linked screen, so that Back has somewhere to go.
const LINKING = { enabled: true, prefixes: [LINK_PREFIX], config: { initialRouteName: 'Tabs' } };

export default function Navigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <StaticNavigation theme={navigationTheme} linking={LINKING} />;
}
