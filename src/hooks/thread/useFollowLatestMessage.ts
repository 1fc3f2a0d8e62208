import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ThreadQuery } from './useThreadMessages';

/** Within this fraction of its height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.2;

interface FollowState {
  /** False from the time that the user scrolls up until the list is back at its end. */
  isFollowing: boolean;
  /** The customer's messages that arrived since the user scrolled up. */
  unseenCount: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the latest message in view when the keyboard or the composer takes space from the list. */
export function useFollowLatestMessage<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  { data: messages = [], hasPreviousPage: hasNewerMessages }: ThreadQuery,
): FollowState {
  const [lastSeenSequence, setLastSeenSequence] = useState<number | null>(null);
  const scrollOffsetRef = useRef(0);
  const listHeightRef = useRef(0);
  const isFollowing = lastSeenSequence === null;
  const unseenCount = messages.filter(
    ({ sender, sequence }) => sender === 'customer' && !isFollowing && sequence > lastSeenSequence,
  ).length;

  function handleScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (!hasNewerMessages && distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD) {
      setLastSeenSequence(null);
    } else if (contentOffset.y < scrollOffsetRef.current) {
      setLastSeenSequence((sequence) => sequence ?? messages.at(-1)?.sequence ?? 0);
    }
    scrollOffsetRef.current = contentOffset.y;
  }

  // FlashList stops following if its height shrinks by more than FOLLOW_THRESHOLD in one step.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isFollowing && layout.height < listHeightRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    listHeightRef.current = layout.height;
  }

  return { isFollowing, unseenCount, handleScroll, handleLayout };
}
