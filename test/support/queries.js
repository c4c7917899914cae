/** How many queries a route, or `socket EVENT`, makes during some work. BEGIN and COMMIT are not counted. */
export async function queriesOf(server, route, work) {
  const from = server.logs.length;
  server.log.level = 'trace';
  await work().finally(() => (server.log.level = 'info'));
  return server.logs.slice(from).filter((line) => line.query && line.route === route).length;
}
