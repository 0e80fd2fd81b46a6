import type { Links } from '@domain/device';
import { Linking } from 'react-native';

export const links: Links = {
  open: url => Linking.openURL(url),
  onOpened(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
