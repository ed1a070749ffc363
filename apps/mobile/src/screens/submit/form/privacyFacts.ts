import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';

import type { EmailMode } from '../../../api/generated';
import type { IconListItem } from '../../../components';

const ANONYMOUS_FACT = { icon: UserX, text: 'No name, IP address or device ID is kept.' };
const NAMED_FACT = {
  icon: User,
  text: 'The owner sees the name you gave. No IP address or device ID is kept.',
};
const VERIFIED_TEXT = 'The owner sees “verified”, never your email.';
const EMAIL_FACTS: Record<EmailMode, IconListItem[]> = {
  off: [],
  any: [{ icon: AtSign, text: VERIFIED_TEXT }],
  domains: [{ icon: AtSign, text: `${VERIFIED_TEXT} Only its domain is saved.` }],
};
const TIMING_FACT = { icon: Clock, text: 'It arrives at once. Only the hour is saved.' };

/** Returns what is true of a suggestion, given the box's `emailMode` and whether it has a name. */
export function getPrivacyFacts(emailMode: EmailMode, isNamed: boolean): IconListItem[] {
  return [isNamed ? NAMED_FACT : ANONYMOUS_FACT, ...EMAIL_FACTS[emailMode], TIMING_FACT];
}
