function WidgetAccountRow() {
    return null;
}

export default WidgetAccountRow;
