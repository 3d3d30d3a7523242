/** What the page's heap holds once garbage is collected: its strings, and its bytes of data and of compiled code. */
export async function heapOf(page) {
  const devTools = await page.context().newCDPSession(page);
  const chunks = [];
  devTools.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => chunks.push(chunk));
  await devTools.send('HeapProfiler.takeHeapSnapshot');
  await devTools.detach();

  const { snapshot, nodes, strings } = JSON.parse(chunks.join(''));
  const fields = snapshot.meta.node_fields;
  const [type, size] = [fields.indexOf('type'), fields.indexOf('self_size')];
  const bytes = { data: 0, code: 0 };
  for (let node = 0; node < nodes.length; node += fields.length)
    bytes[snapshot.meta.node_types[type][nodes[node + type]] === 'code' ? 'code' : 'data'] +=
      nodes[node + size];
  return { strings, ...bytes };
}
