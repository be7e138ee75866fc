import {Component, type ReactNode} from 'react';

interface Props {
  fallback(retry: () => void): ReactNode;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

class RenderErrorBoundary extends Component<Props, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback(() => this.setState({crashed: false}))
      : this.props.children;
  }
}

export default RenderErrorBoundary;
