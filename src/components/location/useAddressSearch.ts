import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import type { AddressCandidate } from '@/lib/geo/geocode';
import { formatCount } from '@/utils/formatCount';

export type AddressSearchState =
  | { status: 'idle' | 'searching' | 'offline' | 'failed' }
  | { status: 'done'; candidates: AddressCandidate[] };

type AddressSearch = {
  text: string;
  state: AddressSearchState;
  handleChangeText: (text: string) => void;
  handleSearch: () => Promise<void>;
};

/** The text is sent only by `handleSearch`, never while it is typed. */
export function useAddressSearch(): AddressSearch {
  const { geocoder, connectivity } = useRuntime().services;
  const [text, setText] = useState('');
  const [state, setState] = useState<AddressSearchState>({ status: 'idle' });
  const pendingQueryRef = useRef<string | null>(null);

  function handleChangeText(newText: string): void {
    pendingQueryRef.current = null;
    setText(newText);
    setState({ status: 'idle' });
  }

  async function fetchState(query: string): Promise<AddressSearchState> {
    if (!connectivity.read()) return { status: 'offline' };
    try {
      return { status: 'done', candidates: await geocoder.searchAddress(query) };
    } catch {
      return { status: 'failed' };
    }
  }

  async function handleSearch(): Promise<void> {
    const query = text.trim();
    if (query === '' || query === pendingQueryRef.current) return;
    pendingQueryRef.current = query;
    Keyboard.dismiss();
    setState({ status: 'searching' });

    const newState = await fetchState(query);
    // The text was edited during the request, so the answer is for another address.
    if (pendingQueryRef.current !== query) return;
    pendingQueryRef.current = null;
    setState(newState);
    if (newState.status === 'done') {
      AccessibilityInfo.announceForAccessibility(formatCount(newState.candidates.length, 'result'));
    }
  }

  return { text, state, handleChangeText, handleSearch };
}
