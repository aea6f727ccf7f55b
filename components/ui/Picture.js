import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../util/api/apiClient';
import { selectIsOnline } from '../../util/state/deviceSlice';
import { ANIMATION_MS } from './theme';

/** A decorative image. Its children are the placeholder, shown unless and until `url` loads. */
export default function Picture({ url, style, children }) {
  const { apiUrl } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isMotionReduced = useReducedMotion();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const [failedAttempt, setFailedAttempt] = useState(null);

  // A failed image is tried again when the URL or the connection changes.
  const attempt = `${url} ${isOnline}`;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {loadedUrl !== url || failedAttempt === attempt ? children : null}
      {url && failedAttempt !== attempt ? (
        <Image
          source={resolveUrl(apiUrl, url)}
          recyclingKey={url}
          alt=""
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : ANIMATION_MS}
          onLoad={() => setLoadedUrl(url)}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
