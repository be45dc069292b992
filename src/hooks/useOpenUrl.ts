import { useSetAtom } from 'jotai';
import { Linking } from 'react-native';

import { toastAtom } from '@/atoms/toastAtoms';

/** Opens a web address outside the app, and shows a toast when no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const setToast = useSetAtom(toastAtom);

  return (url) => {
    Linking.openURL(url).catch(() => setToast({ message: `Couldn’t open ${url}` }));
  };
}
