import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { listOffers, type Offer } from '@/lib/entitlement/product';
import { type Billing, StoreUnavailableError } from '@/services/billing/billing';

type OffersState = { status: 'loading' | 'loaded' | 'failed' | 'unavailable'; offers: Offer[] };

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

async function loadOffers(billing: Billing): Promise<OffersState> {
  try {
    const offers = listOffers(await billing.getProducts());
    return { status: offers.length > 0 ? 'loaded' : 'unavailable', offers };
  } catch (error) {
    return {
      status: error instanceof StoreUnavailableError ? 'unavailable' : 'failed',
      offers: [],
    };
  }
}

export function useOffers(): OffersState & { reload: () => void } {
  const { billing } = useRuntime().services;
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status === 'loading') void loadOffers(billing).then(setState);
  }, [billing, state.status]);

  return { ...state, reload: () => setState(LOADING_STATE) };
}
