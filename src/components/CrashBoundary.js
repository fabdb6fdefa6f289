import { Component } from 'react';
import { Translation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Offers a way on where a fault of ours would otherwise leave a blank page. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const reopen = this.props.restart ?? (() => this.setState({ crashed: false }));
    return (
      <Translation>
        {(t) => (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{ label: t('actions.retry'), onPress: reopen }}
          />
        )}
      </Translation>
    );
  }
}
