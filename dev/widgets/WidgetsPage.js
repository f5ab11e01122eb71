function WidgetsPage() {
    return null;
}

export default WidgetsPage;
