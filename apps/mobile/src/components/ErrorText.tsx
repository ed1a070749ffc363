import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps extends Pick<TextProps, 'align'> {
  message: string;
}

export function ErrorText({ message, align }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" align={align}>
      {message}
    </Text>
  );
}
