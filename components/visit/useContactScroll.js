import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '../../context/ToastContext';

/**
 * Scrolls to the contact section whenever the route receives `section: 'contact'`. Attach
 * `scrollRef` to the scroll view, and `handleLayout` to the view of everything above the section.
 */
export function useContactScroll(hasContacts) {
  const navigation = useNavigation();
  const isRequested = useRoute().params?.section === 'contact';
  const { showToast } = useToast();
  const scrollRef = useRef(null);
  const [contactOffset, setContactOffset] = useState(0);

  useEffect(() => {
    if (!isRequested || contactOffset === 0) return;
    if (hasContacts) {
      scrollRef.current.scrollTo({ y: contactOffset, animated: false });
    } else {
      showToast("The organisers haven't added contact details yet");
    }
    // Clearing the parameter makes the next request a change.
    navigation.setParams({ section: undefined });
  }, [contactOffset, hasContacts, isRequested, navigation, showToast]);

  return {
    scrollRef,
    handleLayout: ({ nativeEvent }) => setContactOffset(nativeEvent.layout.height),
  };
}
