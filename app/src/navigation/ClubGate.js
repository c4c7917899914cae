import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Loaded } from '../components/Loaded';
import { OverlayScope } from '../components/OverlayScope';
import { Screen } from '../components/Screen';
import { CacheProvider } from '../context/CacheProvider';
import { ClubContext, useClubs } from '../context/ClubContext';
import { BrandHeader } from './BrandHeader';
import { ClubStack } from './ClubStack';
import { NotInClub } from './DeadEnds';
import { Page } from './Page';

function Outside({ clubId }) {
  const { query } = useClubs();
  const { refetch } = query;
  const [checked, setChecked] = useState(false);

  // The stored list may be from before the person joined, so only a new one can say that they have not.
  useEffect(() => void refetch({ cancelRefetch: false }).then(() => setChecked(true)), [refetch]);

  return (
    <>
      <BrandHeader />
      <Page route={{}}>
        <Screen>
          <Loaded query={{ ...query, data: checked && !query.error ? query.data : undefined }}>
            {() => <NotInClub clubId={clubId} />}
          </Loaded>
        </Screen>
      </Page>
    </>
  );
}

/** Puts the picker where the club was. An account screen that is open above it stays. */
function MoveToPicker() {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.dispatch(({ routes, index }) =>
      CommonActions.reset({ index, routes: [{ name: 'ClubPicker' }, ...routes.slice(1)] }),
    );
  }, [navigation]);
  return null;
}

/** Lets in only an active member, and gives every screen inside this one club and its cache. */
export function ClubGate({ clubId }) {
  const club = useClubs().clubs.find(({ id }) => id === clubId);
  const [wasIn, setWasIn] = useState(false);
  if (club && !wasIn) setWasIn(true);

  if (!club) return wasIn ? <MoveToPicker /> : <Outside clubId={clubId} />;
  return (
    <ClubContext value={club}>
      <CacheProvider clubId={clubId}>
        <OverlayScope name={club.name}>
          <ClubStack />
        </OverlayScope>
      </CacheProvider>
    </ClubContext>
  );
}
