import { Component, type ReactNode } from 'react';
import { hasCode } from '../../contract/errors';
import { codeText, i18n } from '../lib/translation';
import { reportCrash } from '../platform/crash-reports';
import { StatusPage } from '../ui/StatusPage';

interface Props {
  onLeave?(): void;
  children: ReactNode;
}

/** Keeps a failed render from taking the app down, and its message out of the native report. */
export class CrashGuard extends Component<Props, { failure?: unknown }> {
  override state: { failure?: unknown } = {};

  static getDerivedStateFromError = (failure: unknown) => ({ failure });

  override componentDidCatch(failure: unknown) {
    if (!hasCode(failure, 'container_closed')) reportCrash(failure);
  }

  override render() {
    const { onLeave, children } = this.props;
    if (!this.state.failure) return children;
    // The container closed in mid-render, and the page for that is about to follow.
    if (hasCode(this.state.failure, 'container_closed')) return null;
    return (
      <StatusPage
        icon="alert-circle-outline"
        tone="failure"
        title={i18n.t('navigation.crashed')}
        lines={[codeText('internal')]}
        actions={[
          { label: i18n.t('common.retry'), onPress: () => this.setState({ failure: undefined }) },
          onLeave && { label: i18n.t('common.close'), onPress: onLeave },
        ]}
      />
    );
  }
}
