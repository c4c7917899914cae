/** Connections gathered under keys. A key lasts as long as it has one. */
function createGroups() {
  const groups = new Map();
  return {
    keys: () => [...groups.keys()],
    get: (key) => [...(groups.get(key) ?? [])],
    add: (key, connection) => groups.set(key, (groups.get(key) ?? new Set()).add(connection)),
    remove(key, connection) {
      groups.get(key)?.delete(connection);
      if (groups.get(key)?.size === 0) groups.delete(key);
    },
  };
}

/** This process's signed-in sockets. It knows nothing of clubs: relays ask the database who is in one. */
export const createHub = () => ({
  byUser: createGroups(),
  bySignIn: createGroups(),
  byThread: createGroups(),
});
