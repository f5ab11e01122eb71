import { Children } from 'react';
import { Image, Pressable, Text, View } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { sendLink } from '../standIns/linking';

function convertSize(size) {
    return size === 'match_parent' ? '100%' : size;
}

/** A LinearLayout does not stretch its children, and a horizontal one aligns text baselines. */
function renderLayout({ style = {}, children, accessibilityLabel, clickActionData }) {
    const renderedChildren = Children.map(children, (child) => child && renderWidgetElement(child));
    const isTextRow =
        style.flexDirection === 'row' && renderedChildren.every(({ type }) => type === Text);
    const layoutStyle = {
        alignItems: isTextRow ? 'baseline' : 'flex-start',
        maxWidth: '100%',
        ...style,
        width: convertSize(style.width),
        height: convertSize(style.height),
    };
    return clickActionData ? (
        <Pressable
            role="link"
            aria-label={accessibilityLabel}
            style={layoutStyle}
            onPress={() => sendLink(clickActionData.uri)}
        >
            {renderedChildren}
        </Pressable>
    ) : (
        <View style={layoutStyle}>{renderedChildren}</View>
    );
}

function renderText({ text, style, maxLines }) {
    const whiteSpace = maxLines === 1 ? 'pre' : 'pre-wrap';
    return (
        <Text numberOfLines={maxLines} style={[style, { whiteSpace }]}>
            {text}
        </Text>
    );
}

function renderSvg({ svg, style }) {
    const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    return <Image aria-hidden source={{ uri }} style={style} />;
}

const RENDERERS = new Map([
    [FlexWidget, renderLayout],
    [TextWidget, renderText],
    [SvgWidget, renderSvg],
]);

/** Converts an element tree of react-native-android-widget to views that a browser can draw. */
export function renderWidgetElement({ type, props }) {
    return RENDERERS.has(type) ? RENDERERS.get(type)(props) : renderWidgetElement(type(props));
}
