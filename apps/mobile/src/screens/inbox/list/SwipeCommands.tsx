import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Column, Icon, Text } from '../../../components';
import { getServices } from '../../../services';
import { createStyles } from '../../../theme';
import type { SuggestionCommand } from '../suggestionCommands';

const PANEL_WIDTH = 104;
const SWIPE_THRESHOLD = 80;

interface SwipeCommandsProps {
  suggestionId: string;
  enabled: boolean;
  /** Revealed at the left edge, by a swipe to the right. */
  leftCommand: SuggestionCommand;
  rightCommand: SuggestionCommand;
  children: ReactNode;
}

export function SwipeCommands({
  suggestionId,
  enabled,
  leftCommand,
  rightCommand,
  children,
}: SwipeCommandsProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this view, and the next row must not inherit its offset.
  useLayoutEffect(() => swipeableRef.current?.reset(), [suggestionId]);

  function handleSwipe(direction: SwipeDirection): void {
    const command = direction === SwipeDirection.RIGHT ? leftCommand : rightCommand;
    swipeableRef.current?.close();
    getServices().haptics.playSelection();
    command.execute([suggestionId]);
  }

  function renderPanel({ icon, label }: SuggestionCommand): ReactElement {
    return (
      <Column aria-hidden gap="xs" align="center" justify="center" style={styles.panel}>
        <Icon icon={icon} size="lg" color="onAccent" />
        <Text variant="tab" color="onAccent" align="center">
          {label}
        </Text>
      </Column>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderPanel(leftCommand)}
      renderRightActions={() => renderPanel(rightCommand)}
      onSwipeableWillOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { width: PANEL_WIDTH, backgroundColor: colors.accent },
}));
