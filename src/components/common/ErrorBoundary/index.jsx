import {Component} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/** Restart mounts `children` again. The store is created outside, so it keeps its state. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const restartApp = () => {
      this.props.onRestart();
      this.setState({hasError: false});
    };
    return (
      <SafeAreaProvider>
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Tailslate ran into an unexpected error. Your takes are still here. Restart to carry on."
            action={{label: 'Restart', onPress: restartApp}}
          />
        </Screen>
      </SafeAreaProvider>
    );
  }
}
