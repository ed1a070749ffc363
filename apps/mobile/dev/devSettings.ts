import { create } from 'zustand';

export type BillingOutcome = 'succeed' | 'slow' | 'fail' | 'cancel';

interface DevSettings {
  billingOutcome: BillingOutcome;
  isOffline: boolean;
}

export const useDevSettings = create<DevSettings>(() => ({
  billingOutcome: 'succeed',
  isOffline: false,
}));
