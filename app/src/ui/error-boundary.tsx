import { Component, type ReactNode } from 'react';
import { ErrorState } from './empty-state';
import { Screen } from './screen';

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen header={this.props.header}>
        <ErrorState onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}
