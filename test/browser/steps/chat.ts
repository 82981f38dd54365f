export async function openThread(app, name) {
  await app.tab(/^Care/).click();
  await app.row(name).first().click();
  await app.field('Message').waitFor();
}

export async function sendMessage(app, text) {
  await app.fill({ Message: text });
  await app.tap('Send');
}

/** Text inside the open thread's message list. */
export function findInThread(app, text) {
  return app.page.getByRole('log').getByText(text);
}

/** The texts that match `pattern`, oldest first. The list is inverted, so the DOM has them reversed. */
export async function listMessageTexts(app, pattern) {
  return (await findInThread(app, pattern).allTextContents()).reverse();
}

/** Proxies the page's WebSocket so that a test can drop frames from the server, or disconnect. */
export async function proxySocket(app) {
  const proxy = { dropsServerFrames: false, isDown: false, disconnect: () => undefined };
  await app.page.routeWebSocket(/socket\.io/, client => {
    if (proxy.isDown) return client.close();
    const server = client.connectToServer();
    server.onMessage(frame => proxy.dropsServerFrames || client.send(frame));
    proxy.disconnect = () => Promise.all([client.close(), server.close()]);
  });
  await app.page.reload();
  return proxy;
}
