import { Component, type ErrorInfo, type ReactNode } from "react";

import type { Logger } from "@/platform/dependencies";

interface ErrorBoundaryProps {
  /** Identifies the boundary in the log. */
  name: string;
  logger: Logger;
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    // error.message is omitted, because it can quote what the reader typed.
    this.props.logger.logError("render_failed", {
      boundary: this.props.name,
      error: error.name,
      componentStack: componentStack ?? "",
    });
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
