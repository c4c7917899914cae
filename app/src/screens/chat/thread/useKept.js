import { useEffect, useState } from 'react';
import { useAccount } from '../../../context/AccountContext';
import { useClub } from '../../../context/ClubContext';
import { readStored, removeStored, storageKey, writeStored } from '../../../utils/storage';

/**
 * State that the device keeps for this person, club and thread, until they sign out or leave the club.
 * It holds a text or a list, and is undefined until it has been read.
 */
export function useKept(name, threadId, empty) {
  const key = storageKey(useAccount().user.id, 'club', useClub().id, name, threadId);
  const [value, setValue] = useState();

  useEffect(() => {
    readStored(key).then((stored) => setValue((typed) => typed ?? stored ?? empty));
  }, [key, empty]);

  useEffect(() => {
    if (value === undefined) return;
    // On a device with no room it is still on the screen.
    (value.length > 0 ? writeStored(key, value) : removeStored(key)).catch(() => {});
  }, [key, value]);

  return [value, setValue];
}
