import type { ReactElement } from 'react';

import type { Suggestion } from '../../../api/generated';
import { Field, Row, SegmentedControl, Text } from '../../../components';
import { formatHour, formatRelativeDay } from '../../../format/dates';
import { useBox } from '../../../store/boxes';
import { updateSuggestions } from '../../../store/suggestionActions';
import { spacing } from '../../../theme';
import { RESOLUTION_STATUS_OPTIONS } from '../../conversation/resolutionStatuses';
import { SuggestionBody } from '../../conversation/SuggestionBody';

function formatByline({ displayName, verified, createdAt }: Suggestion): string {
  // A typed name proves nothing, so "verified" must not read as if it vouched for the name.
  const verification = displayName ? ', verified email' : ', verified';
  const sender = `${displayName ?? 'Anonymous'}${verified ? verification : ''}`;
  return `${sender} · ${formatRelativeDay(createdAt)}, around ${formatHour(createdAt)}`;
}

export function ThreadHeader({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const box = useBox(suggestion.boxId);
  return (
    <>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {box?.question}
      </Text>
      <SuggestionBody body={suggestion.body} />
      <Row wrap style={{ columnGap: spacing.sm }}>
        {suggestion.category !== null && (
          <Text variant="label" color="tint">
            {suggestion.category}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatByline(suggestion)}
        </Text>
      </Row>
      <Field hint="The sender sees this status.">
        <SegmentedControl
          label="Status"
          options={RESOLUTION_STATUS_OPTIONS}
          value={suggestion.resolutionStatus}
          onChange={(resolutionStatus) => updateSuggestions([suggestion.id], { resolutionStatus })}
        />
      </Field>
    </>
  );
}
