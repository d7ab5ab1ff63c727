import { Component, type ReactNode } from 'react';
import { reportCrash } from '../../platform/crash-reports';

interface Props {
  onCrash(error: unknown): void;
  children: ReactNode;
}

/** A file that breaks its viewer must not take the app down. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
    this.props.onCrash(error);
  }

  override render() {
    return this.state.crashed ? null : this.props.children;
  }
}
