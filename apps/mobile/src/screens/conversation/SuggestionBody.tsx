import type { ReactElement } from 'react';

import { Text } from '../../components';
import { UNREADABLE_BODY_TEXT } from '../../format/suggestions';
import { countCharacters } from '../../format/text';

const MAX_TITLE_LENGTH = 140;

export function SuggestionBody({ body }: { body: string | null }): ReactElement {
  if (body === null) return <Text color="textSecondary">{UNREADABLE_BODY_TEXT}</Text>;
  return (
    <Text selectable variant={countCharacters(body) > MAX_TITLE_LENGTH ? 'body' : 'title'}>
      {body}
    </Text>
  );
}
