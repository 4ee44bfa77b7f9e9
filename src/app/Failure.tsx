import i18next from 'i18next';
import { Component, type ReactElement, type ReactNode } from 'react';
import { NewerDatabaseError } from '../storage/migrations';
import { EmptyState } from '../ui/blocks/lists';
import { describeFailure } from '../ui/blocks/toasts';

export function Failure({ error }: { error: unknown }): ReactElement {
  const text =
    error instanceof NewerDatabaseError
      ? i18next.t('common.newerDatabase')
      : i18next.t('common.cannotOpen', { cause: describeFailure(error) });
  return <EmptyState text={text} />;
}

export class FailureBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError = (error: unknown): { error: unknown } => ({ error });

  override render(): ReactNode {
    return this.state.error ? <Failure error={this.state.error} /> : this.props.children;
  }
}
