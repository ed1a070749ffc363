import { Component, type ReactElement, type ReactNode } from 'react';

import { useColors } from '../theme';
import { ErrorState } from './ErrorState';
import { Column } from './Stack';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <ErrorState
        title="Something went wrong"
        message="Your boxes, drafts and reply codes are safe."
        onRetry={onRetry}
      />
    </Column>
  );
}
