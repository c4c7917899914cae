export default ({ hub }) =>
  ({ ids }) => {
    for (const connection of ids.flatMap(hub.bySignIn.get)) connection.endSignIn();
  };
