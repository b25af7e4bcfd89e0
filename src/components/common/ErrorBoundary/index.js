import {Component} from 'react';
import {Button} from '../Button';
import {Notice} from '../Notice';

/** "Restart" mounts `children` anew, with a new store and listening session. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Notice
        icon="alert-circle-outline"
        title="Something went wrong"
        message="The microphone is off and your saved readings are safe.">
        <Button
          label="Restart"
          onPress={() => this.setState({hasError: false})}
        />
      </Notice>
    );
  }
}
