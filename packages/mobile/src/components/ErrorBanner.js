import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import Banner from './Banner';

/** Shows and announces `message`. It renders nothing while there is none. */
function ErrorBanner({ message, ...bannerProps }) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    return message ? (
        <Banner
            role="alert"
            icon="alert-circle-outline"
            color="negative"
            message={message}
            {...bannerProps}
        />
    ) : null;
}

export default ErrorBanner;
