import type { Message } from '@mls/core/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

const latestQuestionIndex = (messages: Message[]) =>
  Math.max(0, messages.map(({ role }) => role).lastIndexOf('user'));

/**
 * Props for the message list that keep the latest question at the top as its reply grows, so that a long reply is read
 * from its first line. The list opens there too. Scrolling away lets go until the next question.
 */
export function useFollowReply(messages: Message[]) {
  const ref = useRef<FlashListRef<Message>>(null);
  const index = latestQuestionIndex(messages);
  const questionId = messages[index]?.id;
  const [initialScrollIndex] = useState(index);
  const following = useRef(true);

  const follow = () => {
    const list = ref.current;
    const top = list?.getLayout(index)?.y;
    if (following.current && list && top !== undefined)
      list.scrollToOffset({ offset: top, animated: false, skipFirstItemOffset: false });
  };

  useEffect(() => {
    following.current = true;
  }, [questionId]);

  return {
    ref,
    initialScrollIndex,
    onContentSizeChange: follow,
    onLayout: follow,
    onTouchStart: () => (following.current = false),
    onWheel: () => (following.current = false),
    onPointerDown: () => (following.current = false),
  };
}
