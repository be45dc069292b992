import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Notice } from '@/components/feedback/Notice';
import type { IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { BILLING_MESSAGES, type BillingOutcome } from '@/lib/entitlement/billingOutcome';
import { STORE_NAME } from '@/services/billing/appStore';

import { OfferCard } from './OfferCard';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';

const ACTIVITY_LABELS = {
  purchasing: 'Waiting for the store…',
  restoring: 'Restoring…',
  verifying: 'Confirming…',
};

const OUTCOME_ICONS: Partial<Record<BillingOutcome, IconName>> = {
  cancelled: 'information-outline',
  nothingToRestore: 'information-outline',
  deferred: 'clock-outline',
  unverified: 'cloud-sync-outline',
  storeUnavailable: 'store-off-outline',
};

/** The plans, the result of the last attempt, the main action and the terms. */
export function PaywallFooter(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { status, offers, reload } = useOffers();
  const checkout = useCheckout();
  const [selectedProductId, setSelectedProductId] = useState<string>();

  const { activity } = checkout;
  const outcome = checkout.outcome ?? (status === 'unavailable' ? 'storeUnavailable' : null);
  // A receipt that awaits verification is paid for, so nothing more is offered.
  const availableOffers = outcome === 'unverified' ? [] : offers;
  const selectedOffer =
    availableOffers.find(({ productId }) => productId === selectedProductId) ?? availableOffers[0];
  const renewalPrice = selectedOffer
    ? `${selectedOffer.displayPrice} a ${selectedOffer.period}`
    : 'the plan’s price';

  function getMainAction(): ComponentProps<typeof Button> {
    if (outcome === 'unverified') return { label: 'Confirm purchase', onPress: checkout.restore };
    if (selectedOffer)
      return { label: 'Subscribe', onPress: () => checkout.purchase(selectedOffer.productId) };
    if (status === 'unavailable') return { label: 'Continue for free', onPress: navigation.goBack };
    if (status === 'failed') return { label: 'Try again', onPress: reload };
    return { label: 'Loading plans…', isBusy: true, onPress: reload };
  }

  return (
    <View className="gap-2">
      {status === 'loading' && (
        <View aria-hidden className="h-[92px] flex-row gap-2">
          <View className="flex-1 rounded-2xl bg-fill" />
          <View className="flex-1 rounded-2xl bg-fill" />
        </View>
      )}
      {selectedOffer && (
        <View
          role="radiogroup"
          accessibilityLabel="Plan"
          className={`gap-2 ${isLargeText ? 'flex-col' : 'flex-row'}`}
        >
          {availableOffers.map((offer) => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              isSelected={offer === selectedOffer}
              isDisabled={activity !== null}
              onSelect={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </View>
      )}
      {outcome && (
        <Notice
          icon={OUTCOME_ICONS[outcome] ?? 'alert-circle-outline'}
          {...BILLING_MESSAGES[outcome]}
        />
      )}
      {!outcome && status === 'failed' && (
        <Notice
          icon="cloud-off-outline"
          title="Couldn’t load the plans"
          message="Check your connection, then try again."
        />
      )}
      <Button
        {...getMainAction()}
        {...(activity && { label: ACTIVITY_LABELS[activity], isBusy: true })}
      />
      {(selectedOffer || status === 'loading') && (
        <AppText variant="metadata" color="secondary" className="text-center">
          Renews automatically at {renewalPrice} until you cancel in your {STORE_NAME} account.
        </AppText>
      )}
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-6">
        <LinkButton label="Restore purchases" onPress={checkout.restore} />
        <LinkButton
          label="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <LinkButton
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </View>
    </View>
  );
}
