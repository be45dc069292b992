import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { entitlementAtom, isProAtom } from '@/atoms/entitlementAtoms';
import { toastAtom } from '@/atoms/toastAtoms';
import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { Icon } from '@/components/icons/Icon';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatBillingMessage } from '@/lib/entitlement/billingOutcome';
import { NO_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { findPlan } from '@/lib/entitlement/product';
import { formatDate } from '@/lib/time/formatDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { buildManageSubscriptionUrl, STORE_NAME } from '@/services/billing/appStore';
import { restorePurchases } from '@/tasks/purchases';

export function SubscriptionSection(): ReactElement {
  const runtime = useRuntime();
  const colors = useThemeColors();
  const openUrl = useOpenUrl();
  const setToast = useSetAtom(toastAtom);
  const isPro = useAtomValue(isProAtom);
  const { productId, expiresAtMs, unverifiedReceipt } =
    useAtomValue(entitlementAtom) ?? NO_ENTITLEMENT;
  const plan = findPlan(productId);

  const restore = useSingleAction(async () => {
    setToast({ message: formatBillingMessage(await restorePurchases(runtime)) });
  });

  function describeStatus(): string | undefined {
    if (isPro) return `Your plan renews unless you cancel it in your ${STORE_NAME} account.`;
    return unverifiedReceipt && !restore.isRunning ? formatBillingMessage('unverified') : undefined;
  }

  return (
    <FormGroup title="Subscription" footer={describeStatus()}>
      {plan && expiresAtMs !== null && (
        <FormRow
          icon={isPro ? 'check-decagram-outline' : 'calendar-remove-outline'}
          iconColor={isPro ? 'success' : 'secondary'}
          label={`${plan.label} plan`}
          value={`${isPro ? 'Until' : 'Ended'} ${formatDate(getIsoDate(expiresAtMs), 'LLL d, yyyy')}`}
        />
      )}
      <FormRow icon="restore" label="Restore purchases" onPress={restore.run}>
        {restore.isRunning && (
          <ActivityIndicator accessibilityLabel="Restoring" color={colors.secondary} />
        )}
      </FormRow>
      <FormRow
        role="link"
        icon="credit-card-outline"
        label="Manage subscription"
        onPress={() => openUrl(buildManageSubscriptionUrl(isPro ? productId : null))}
      >
        <Icon name="open-in-new" size={18} color="secondary" />
      </FormRow>
    </FormGroup>
  );
}
