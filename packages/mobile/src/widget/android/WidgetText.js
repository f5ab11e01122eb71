import { TextWidget } from 'react-native-android-widget';

/** A widget is a bitmap of a fixed size, so its text does not follow the system font size. */
function WidgetText({ text, style, maxLines = 1 }) {
    return (
        <TextWidget
            text={text}
            style={style}
            maxLines={maxLines}
            truncate="END"
            allowFontScaling={false}
        />
    );
}

export default WidgetText;
