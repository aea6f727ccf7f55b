import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a tab from any screen, closing the screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true });
}
