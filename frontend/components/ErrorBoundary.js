import { Component } from 'react';

import FullScreenMessage from './FullScreenMessage';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FullScreenMessage
        title="Something went wrong"
        message="Your saved tests are safe."
        action={{ label: 'Back to start', icon: 'home', onPress: this.handleReset }}
      />
    );
  }
}
