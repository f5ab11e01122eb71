import { FlatList } from 'react-native';

import KeyboardScrollView from './KeyboardScrollView';
import { useContentStyle } from './useContentStyle';

/** The virtualized body of a screen, tab or sheet, for content that grows with the user's data. */
function ScreenList({ contentContainerStyle, ...listProps }) {
    const contentStyle = useContentStyle();
    return (
        <FlatList
            contentContainerStyle={[contentStyle, contentContainerStyle]}
            renderScrollComponent={(props) => <KeyboardScrollView {...props} />}
            windowSize={5}
            {...listProps}
        />
    );
}

export default ScreenList;
