import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import type { Suggestion } from '../../../api/generated';
import { Banner } from '../../../components';
import { suggestionCommands } from '../suggestionCommands';

const MAX_LISTED_WORDS = 3;

interface ModerationBannerProps {
  suggestion: Suggestion;
  flaggedWords: string[];
}

function describeFlag(flaggedWords: string[]): string {
  const quotedWords = flaggedWords.slice(0, MAX_LISTED_WORDS).map((word) => `“${word}”`);
  return `Flagged for ${quotedWords.join(', ') || 'a blocked word'}`;
}

export function ModerationBanner({
  suggestion,
  flaggedWords,
}: ModerationBannerProps): ReactElement | null {
  if (suggestion.moderation === 'visible') return null;
  const isFlagged = suggestion.moderation === 'flagged';
  const { restore } = suggestionCommands;
  return (
    <Banner
      icon={isFlagged ? Flag : EyeOff}
      title={isFlagged ? describeFlag(flaggedWords) : 'Hidden from your inbox'}
      description="The sender does not know."
      action={{ label: restore.label, onPress: () => restore.execute([suggestion.id]) }}
    />
  );
}
