import {
  type ReactElement,
  type RefObject,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import {
  FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { TRANSITION_MS } from '@/lib/theme/layout';

/** About as many rows as show under Today's overview, or above the keyboard. */
const FIRST_ROW_COUNT = 6;

/** A batch is one uninterruptible render, so batches are small until scrolling needs the rows. */
const IDLE_WINDOW = { windowSize: 3, maxToRenderPerBatch: 1 };
const SCROLLED_WINDOW = { windowSize: 7, maxToRenderPerBatch: 4 };

type ProgressiveListProps<Item> = FlatListProps<Item> & {
  ref: RefObject<FlatList<Item> | null>;
  data: Item[];
  /** A new value starts the list again, from its top. */
  contentKey: string;
};

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/**
 * A virtualized list whose content is replaced often. New content updates the first rows in place,
 * so rows must keep no state, and the rows below the fold follow after a delay.
 */
export function ProgressiveList<Item>({
  ref,
  data,
  contentKey,
  onScroll,
  ...listProps
}: ProgressiveListProps<Item>): ReactElement {
  const [shownKey, setShownKey] = useState(contentKey);
  const [isTruncated, setIsTruncated] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  if (contentKey !== shownKey) {
    setShownKey(contentKey);
    setIsTruncated(true);
  }

  const scrollToTop = useEffectEvent(() => {
    if (isScrolled) ref.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useLayoutEffect(() => scrollToTop(), [contentKey]);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsTruncated(false)), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0);
    onScroll?.(event);
  }

  return (
    <FlatList
      ref={ref}
      strictMode
      data={isTruncated ? data.slice(0, FIRST_ROW_COUNT) : data}
      keyExtractor={getIndexKey}
      initialNumToRender={FIRST_ROW_COUNT}
      onScroll={handleScroll}
      {...(isScrolled ? SCROLLED_WINDOW : IDLE_WINDOW)}
      {...listProps}
    />
  );
}
