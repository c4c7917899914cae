import { useEffect } from 'react';
import { endAfter, lengthOf } from './values';

const USUAL_LENGTH_MS = 60 * 60_000;

/** When someone moves the start, the end moves with it. */
export function useEndFollowsStart({ getValues, setValue, watch }) {
  useEffect(() => {
    let length = lengthOf(getValues()) || USUAL_LENGTH_MS;
    // Only a person's own change has a `type`.
    const watching = watch((values, { name, type }) => {
      if (type && name === 'startsAt' && values.startsAt) {
        setValue('endsAt', endAfter(values.startsAt, length), { shouldDirty: true, shouldValidate: true });
      } else if (name === 'endsAt' && lengthOf(values) > 0) {
        length = lengthOf(values);
      }
    });
    return watching.unsubscribe;
  }, [getValues, setValue, watch]);
}
