import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { savedReplyStore } from '../../store/submitter/savedReplies';

/** Calls `onForgotten` once the screen has the focus after a Forget or a Withdraw. */
export function useOnThreadForgotten(replyToken: string, onForgotten: () => void): void {
  const isForgotten = savedReplyStore.useRecord(replyToken) === undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isForgotten && isFocused) onForgotten();
  }, [isForgotten, isFocused, onForgotten]);
}
