import { Component } from 'react';
import { ServicesContext } from '../state/services.js';
import { Button } from './Button.js';
import { Screen } from './Screen.js';
import { ScrollBody } from './ScrollBody.js';
import { EmptyState } from './States.js';

/** Reports an error thrown while a screen renders, and replaces that screen with a way back. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReports.recordError(error);
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen title="Something went wrong">
        <ScrollBody>
          <EmptyState
            icon="alert-circle"
            title="This screen could not be shown"
            message="Your saved records are safe."
          >
            {navigation.canGoBack() ? <Button label="Go back" onPress={navigation.goBack} /> : null}
            <Button
              label="Try again"
              variant="outline"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
}
