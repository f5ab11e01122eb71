/**
 * Concatenates the results of `mapChunk` over the chunks of `items`. It yields to the event loop
 * between chunks, so that input and rendering continue during a large sync.
 */
export async function mapChunks(items, chunkSize, mapChunk) {
    const results = [];
    for (let index = 0; index < items.length; index += chunkSize) {
        if (index > 0) {
            await new Promise((resolve) => setTimeout(resolve, 0));
        }
        results.push(...(await mapChunk(items.slice(index, index + chunkSize))));
    }
    return results;
}
