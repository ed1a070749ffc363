import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';

import type { ColorName } from '../../../theme';

export interface PrivacySection {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  paragraphs: string[];
}

/** White-label boxes link here too, so the text does not name the app. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    icon: Eye,
    title: 'What the box’s owner sees',
    paragraphs: [
      'Your words, the category you pick and the hour you sent them. A name only if you type one.',
      'They can’t see whether you’re online or have read a reply.',
    ],
  },
  {
    icon: UserX,
    title: 'What is never kept',
    paragraphs: [
      'Your IP address, your device’s ID, the exact time, or which link you used. Links only add to a count. You need no account.',
    ],
  },
  {
    icon: TriangleAlert,
    iconColor: 'warning',
    title: 'What no app can hide',
    paragraphs: [
      'Your writing style, or a detail that only you know.',
      'Timing. A suggestion arrives at once, so an owner who is watching can tell when it came. Send it when you’re out of sight.',
      'A link given only to you, or a phone or network that your employer or school manages. Use your own if you can.',
    ],
  },
  {
    icon: Mail,
    title: 'If a box asks for your email',
    paragraphs: [
      'It is used to send one code. A scrambled form of it is kept until the code is used or expires. If the box is limited to certain domains, the domain is saved. The owner sees only “verified”.',
      'Whoever runs your mail server can see that a code was sent, and when, but not for which box.',
    ],
  },
  {
    icon: Lock,
    title: 'How your words are protected',
    paragraphs: [
      'They are encrypted in transit and at rest, with a separate key for each box. The server unlocks them for the owner and for whoever has your reply code, so the people who run it could read them too.',
    ],
  },
  {
    icon: Smartphone,
    title: 'What stays on this phone',
    paragraphs: [
      'Your drafts, suggestions and reply codes, which anyone who unlocks it can open. They are left out of backups, and never tied to an account, even when you’re signed in.',
      'You can forget a suggestion on this phone, or withdraw it to delete it from the box.',
    ],
  },
];
