import { NativeModules } from 'react-native';

/** Importing this module first installs a native side for react-native-android-widget. */

const INSTANCES = [
    { widgetId: 1, widgetName: 'MediumBalance', width: 340, height: 170 },
    { widgetId: 2, widgetName: 'SmallBalance', width: 160, height: 170 },
];

const treesByWidgetId = new Map();

NativeModules.AndroidWidget = {
    drawWidgetById: (trees, _widgetName, widgetId) => treesByWidgetId.set(widgetId, trees),
    finishWidgetConfiguration: jest.fn(),
    getWidgetInfo: async (name) => INSTANCES.filter(({ widgetName }) => widgetName === name),
};

export function getWidgetInfo(widgetId) {
    return INSTANCES.find((instance) => instance.widgetId === widgetId);
}

/** Returns the tree that a launcher in the colour scheme `scheme` shows for `widgetId`. */
export function getWidgetTree(widgetId, scheme = 'light') {
    const trees = treesByWidgetId.get(widgetId);
    return trees[scheme] ?? trees.light;
}

function listTextProps({ type, props, children }) {
    return type === 'TextWidget' ? [props] : children.flatMap(listTextProps);
}

export function listWidgetTexts(widgetId) {
    return listTextProps(getWidgetTree(widgetId)).map(({ text }) => text);
}

export function getTextColor(widgetId, text, scheme) {
    return listTextProps(getWidgetTree(widgetId, scheme)).find((props) => props.text === text)
        .color;
}
