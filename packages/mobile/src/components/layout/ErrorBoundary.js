import { Component } from 'react';

import { i18n } from '../../locales/i18n';
import FailureView from './FailureView';

/** Catches a render error, and offers to mount its children again. The store is outside it. */
class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <FailureView
                title={i18n.t('startup.renderErrorTitle')}
                description={i18n.t('startup.renderErrorMessage')}
                action={{
                    label: i18n.t('common.tryAgain'),
                    onPress: () => this.setState({ hasError: false }),
                }}
            />
        );
    }
}

export default ErrorBoundary;
