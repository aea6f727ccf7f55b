import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import IconButton from '../ui/IconButton';

/**
 * Sets the header of the Badge tab. `onBack` adds a back button and handles Android's back action.
 * Both callbacks must be memoized.
 */
export function useTabHeader({ title, onBack, headerRight }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const headerLeft = () =>
      onBack && <IconButton icon={ChevronLeft} size={26} label="Back" onPress={onBack} />;
    navigation.setOptions({ title, tabBarLabel: 'Badge', headerLeft, headerRight });
  }, [navigation, title, onBack, headerRight]);

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
