import { useState } from 'react';

import { useCountdown } from './useCountdown';

const RESEND_COOLDOWN_MS = 30_000;

/** Counts down, from mount, until another email may be requested. */
export function useResendCooldown(): { remainingSeconds: number; restartCooldown: () => void } {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_COOLDOWN_MS);
  return { remainingSeconds, restartCooldown: () => setSentAtMs(Date.now()) };
}
