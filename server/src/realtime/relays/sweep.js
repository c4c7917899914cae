export default ({ sweeps }) =>
  ({ name }) => {
    // Not awaited: the sweeper logs a failure, and decides how long a stop waits for it.
    sweeps.run(name);
  };
