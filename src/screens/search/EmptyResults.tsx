import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

type EmptyResultsProps = { query: string; isIndexComplete: boolean };

export function EmptyResults({ query, isIndexComplete }: EmptyResultsProps): ReactElement {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') {
    return (
      <EmptyState
        icon="magnify"
        title="Search the whole week"
        message="Every permit in the five boroughs, routine ones included. Try “parade” or “5th Ave”."
      />
    );
  }
  if (!isIndexComplete) return <EmptyState icon="magnify" title="Searching…" />;
  return (
    <EmptyState
      icon="magnify-close"
      title={`Nothing this week for “${trimmedQuery}”`}
      message="Try fewer words, a street or a park. Only events with a city permit appear."
    />
  );
}
