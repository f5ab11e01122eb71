function SyncBanner() {
    return null;
}

export default SyncBanner;
