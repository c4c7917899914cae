export default ({ hub }) =>
  ({ ids, frame }) => {
    const text = JSON.stringify(frame);
    for (const connection of ids.flatMap(hub.byUser.get)) connection.sendText(text);
  };
