import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
  message: string;
  align?: TextProps['align'];
}

export function ErrorText({ message, align }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="footnote" color="danger" align={align}>
      {message}
    </Text>
  );
}
