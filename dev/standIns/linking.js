const CHANNEL_NAME = 'paytide.links';

/** Delivers `url` to the app in another tab, as the system does when a widget is tapped. */
export function sendLink(url) {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.postMessage(url);
    channel.close();
}

/** The page's own URL is the launch link, so `?widgetScope=<id>` acts as a cold start. */
export const linking = {
    getInitialURL: async () => window.location.href,

    addEventListener(_type, listener) {
        const channel = new BroadcastChannel(CHANNEL_NAME);
        channel.onmessage = ({ data: url }) => listener({ url });
        return { remove: () => channel.close() };
    },
};
