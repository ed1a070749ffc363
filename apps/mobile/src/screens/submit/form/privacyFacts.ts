import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';

import type { PublicBox } from '../../../api/generated';
import type { IconListItem } from '../../../components';

const ANONYMOUS_FACT = { icon: UserX, text: 'No name, IP address or device ID is kept.' };
const NAMED_FACT = {
  icon: User,
  text: 'The owner sees the name you gave. No IP address or device ID is kept.',
};
const VERIFIED_FACT = { icon: AtSign, text: 'The owner sees “verified”, never your email.' };
const TIMING_FACT = { icon: Clock, text: 'It arrives at once. Only the hour is saved.' };

/** Returns what is true of a suggestion sent to `box`, with or without a name. */
export function getPrivacyFacts(box: PublicBox, isNamed: boolean): IconListItem[] {
  return [
    isNamed ? NAMED_FACT : ANONYMOUS_FACT,
    ...(box.emailMode === 'off' ? [] : [VERIFIED_FACT]),
    TIMING_FACT,
  ];
}
