import { Platform, Share } from 'react-native';

export function shareLink({ message, url }) {
  // Android ignores `url`.
  return Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message} ${url}` });
}
