import { useEffect, useEffectEvent } from 'react';

/**
 * Inside a modal, reports that the modal is gone. React Native keeps a modal's children mounted
 * until iOS has dismissed it, and iOS cannot present another modal before then.
 */
export function UnmountListener({ onUnmount }: { onUnmount: () => void }): null {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
  return null;
}
