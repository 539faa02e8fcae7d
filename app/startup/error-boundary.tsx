import { Component, type ReactNode } from 'react';

import { FailurePage } from './failure-page';

interface State {
    failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
    state: State = { failure: null };

    static getDerivedStateFromError(error: unknown): State {
        return { failure: { error } };
    }

    render(): ReactNode {
        const { failure } = this.state;
        return failure ? (
            <FailurePage error={failure.error} onRetry={() => this.setState({ failure: null })} />
        ) : (
            this.props.children
        );
    }
}
