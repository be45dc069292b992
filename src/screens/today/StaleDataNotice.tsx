import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { nowMsAtom } from '@/atoms/clockAtoms';
import { isOnlineAtom, permitManifestAtom, refreshStatusAtom } from '@/atoms/permitAtoms';
import { Notice } from '@/components/feedback/Notice';
import { useRuntime } from '@/hooks/useRuntime';
import { formatLastUpdated } from '@/lib/time/formatTime';

/** Shown over a cached list while the device is offline or the last refresh has failed. */
export function StaleDataNotice(): ReactElement | null {
  const { tasks } = useRuntime();
  const manifest = useAtomValue(permitManifestAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { hasFailed, isRefreshing } = useAtomValue(refreshStatusAtom);
  const nowMs = useAtomValue(nowMsAtom);

  if (!manifest || (isOnline && !hasFailed)) return null;

  const title = formatLastUpdated(manifest.fetchedAtMs, nowMs);
  if (!isOnline) return <Notice icon="cloud-off-outline" title={title} message="You’re offline." />;
  return (
    <Notice
      icon="cloud-alert-outline"
      title={title}
      message={isRefreshing ? 'Trying again…' : 'The city’s permits didn’t load.'}
      action={isRefreshing ? undefined : { label: 'Retry', onPress: tasks.refreshPermits }}
    />
  );
}
