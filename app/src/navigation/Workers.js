import { LiveUpdates } from '../context/LiveUpdates';
import { RegisterWorker } from '../screens/register/RegisterWorker';
import { Pushes } from './Pushes';

/**
 * Work that goes on for as long as someone is signed in, whichever club or screen is open.
 * Each draws nothing, and may call useConnection, useClubs, useOpen and useSignOutWarning.
 */
export function Workers() {
  return (
    <>
      <LiveUpdates />
      <Pushes />
      <RegisterWorker />
    </>
  );
}
