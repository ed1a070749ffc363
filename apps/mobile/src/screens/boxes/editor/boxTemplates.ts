import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Package from 'lucide-react-native/icons/package';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Box } from '../../../api/generated';

export type BoxTemplateContent = Pick<Box, 'question' | 'description' | 'categories'>;

export interface BoxTemplate {
  name: string;
  icon: LucideIcon;
  content: BoxTemplateContent;
}

export const BOX_TEMPLATES: BoxTemplate[] = [
  {
    name: 'Workplace',
    icon: Building,
    content: {
      question: 'What should we change about how we work?',
      description: 'Meetings, tools, workload: anything goes. We read every note.',
      categories: ['Meetings', 'Tools', 'Workload', 'Culture'],
    },
  },
  {
    name: 'School',
    icon: GraduationCap,
    content: {
      question: 'What would help you learn better in this class?',
      description: 'Say what works and what doesn’t. It has no effect on your marks.',
      categories: ['Lessons', 'Homework', 'Pace', 'Wellbeing'],
    },
  },
  {
    name: 'Event',
    icon: Ticket,
    content: {
      question: 'What should we do differently next time?',
      description: 'Tell us what to keep, what to drop and what was missing.',
      categories: ['Programme', 'Venue', 'Food and drink', 'Organisation'],
    },
  },
  {
    name: 'Product',
    icon: Package,
    content: {
      question: 'What is the one thing that we should fix first?',
      description: 'Big or small, tell us what gets in your way.',
      categories: ['Bug', 'Idea', 'Ease of use', 'Pricing'],
    },
  },
];
