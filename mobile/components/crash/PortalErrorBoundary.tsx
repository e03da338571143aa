import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

interface PortalErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** The portal's sign-in page loads without the router, so it cannot use the router's boundary. */
export class PortalErrorBoundary extends Component<PortalErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View role="main" className="flex-1 bg-background">
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Everything that you saved is safe. Reload the portal to go on."
          action={{ label: 'Reload', onPress: () => window.location.assign('/') }}
        />
      </View>
    );
  }
}
