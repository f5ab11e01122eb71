function SyncSection() {
    return null;
}

export default SyncSection;
