import { once } from 'node:events';
import express from 'express';

/**
 * A page that shows what the server has sent. `feeds` has a function for each column, under its heading,
 * which gives `{ to, title, text, at }` for each thing sent so far, oldest first.
 */
export async function startInbox({ port, feeds }) {
  const server = express()
    .get('/feeds', (request, response) => {
      response.json(Object.entries(feeds).map(([heading, read]) => ({ heading, items: read() })));
    })
    .use(express.static(`${import.meta.dirname}/page`))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
