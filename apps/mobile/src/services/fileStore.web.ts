const kept = () => caches.open('kept');

export const fileStore = {
  async read(name: string): Promise<Uint8Array | undefined> {
    const response = await (await kept()).match(`/${name}`);
    return response && new Uint8Array(await response.arrayBuffer());
  },
  async write(name: string, bytes: Uint8Array): Promise<void> {
    await (await kept()).put(`/${name}`, new Response(bytes.slice()));
  },
  async remove(name: string): Promise<void> {
    await (await kept()).delete(`/${name}`);
  },
  async removeAll(namePart = ''): Promise<void> {
    const cache = await kept();
    for (const request of await cache.keys()) if (request.url.includes(namePart)) await cache.delete(request);
  },
  dropCopy: (uri: string): void => URL.revokeObjectURL(uri),
};
