import { TextWidget } from 'react-native-android-widget';

/** A widget is a bitmap of a fixed size, so its text does not follow the system font size. */
function WidgetText({ text, color, style, maxLines = 1 }) {
    return (
        <TextWidget
            text={text}
            style={{ ...style, color }}
            maxLines={maxLines}
            truncate="END"
            allowFontScaling={false}
        />
    );
}

export default WidgetText;
