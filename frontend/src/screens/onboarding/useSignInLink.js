import { useNavigation } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

const SIGN_IN_URL_PATTERN = /\/sign-in\/?(?:\?[^#]*)?#(.+)$/;

// The system reports the same URL again when Welcome mounts after a sign-out.
let handledUrl = null;

function parseSignInUrl(url) {
  const fragment = new URLSearchParams(url?.match(SIGN_IN_URL_PATTERN)?.[1] ?? '');
  const email = fragment.get('email');
  const code = fragment.get('code');
  return email && code ? { email, code } : null;
}

/**
 * Opens the code screen when the link of a sign-in email opens the app. Only a link for the address
 * that this device is waiting for signs in by itself, since anyone can send a link to their own
 * account.
 */
export function useSignInLink() {
  const navigation = useNavigation();
  const url = useLinkingURL();

  useEffect(() => {
    const link = parseSignInUrl(url);
    if (!link || url === handledUrl) return;
    handledUrl = url;
    const awaited = navigation.getState().routes.find(({ name }) => name === 'EmailCode')?.params;
    if (awaited?.isRequested && awaited.email === link.email) {
      navigation.popTo('EmailCode', { ...awaited, code: link.code });
    } else {
      navigation.push('EmailCode', link);
    }
  }, [navigation, url]);
}
