import Banner from './Banner';

/** A Banner for an error. It renders nothing while there is no `message`. */
function ErrorBanner({ message, ...bannerProps }) {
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
