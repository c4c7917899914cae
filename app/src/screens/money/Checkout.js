import { formatDay } from '#rules/dates.js';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/useSnackbar';
import { useClubDetails } from '../../services/clubs';
import { purchaseOf, useCheckout, usePayWithPass, useStartPayment } from '../../services/payments';
import { counted, dotted } from '../../utils/words';
import { closingOf } from './checkout/closings';
import { HoldTimer } from './checkout/HoldTimer';
import { WayChoice } from './checkout/WayChoice';
import { waysToPay } from './checkout/ways';
import { DoneButton } from './DoneButton';
import { ItemHero } from './ItemHero';
import { Particulars } from './Particulars';
import { Outcome } from './payment/Outcome';
import { RefundPolicy } from './RefundPolicy';

function coverOf({ uses, startsOn, endsOn }) {
  if (uses) return dotted(counted(uses, 'use'), endsOn && `valid until ${formatDay(endsOn)}`);
  return startsOn && `${formatDay(startsOn)} to ${formatDay(endsOn)}`;
}

/** Gives `pay(way)`, and its `result`. Once there is a payment, its own screen takes Checkout's place. */
function usePaying(navigation, item) {
  const snackbar = useSnackbar();
  const startPayment = useStartPayment();
  const payWithPass = usePayWithPass();
  const [result, setResult] = useState(null);

  const paymentId = result?.id ?? item.paymentId;
  useEffect(() => {
    if (paymentId) navigation.replace('Payment', { paymentId });
  }, [navigation, paymentId]);

  async function pay({ passId, method }) {
    if (!passId) return setResult(await startPayment({ ...purchaseOf(item), method }));
    const booking = await payWithPass.mutateAsync({ ...purchaseOf(item), passId });
    if (booking.status !== 'waitlisted') return;
    snackbar("We'll use the pass if a place comes free", { tone: 'good' });
    navigation.goBack();
  }

  return { pay, result };
}

function CheckoutPage({ navigation, item, club, query }) {
  const { pay, result } = usePaying(navigation, item);
  const [chosenId, setChosenId] = useState(item.booking?.passId);
  const ways = waysToPay(item, club);
  const chosen = ways.find(({ id }) => id === chosenId) ?? ways[0];
  const closing = closingOf(item, ways);
  const failed = result?.status === 'failed';
  const isOpen = !closing && (!result || failed);

  const hero = (
    <ItemHero item={item} subtitle={!result && coverOf(item)}>
      {item.booking?.status === 'pending_payment' && (
        <HoldTimer seconds={item.secondsLeft} readAt={query.dataUpdatedAt} onEnd={query.refetch} />
      )}
    </ItemHero>
  );
  const footer = isOpen ? (
    <Button needsNetwork label={failed ? 'Retry' : chosen.button} onPress={() => pay(chosen)} />
  ) : (
    <DoneButton item={item} />
  );

  return (
    <Screen hero={hero} footer={footer} onRefresh={query.refetch}>
      {result ? (
        <Outcome payment={{ ...item, method: 'card', ...result }} />
      ) : (
        closing && <Banner {...closing} />
      )}
      <Particulars lines={{ For: item.personName, Payer: item.payerName, Club: club.name }} />
      {isOpen && item.amount > 0 && (
        <>
          <WayChoice
            ways={ways}
            chosen={chosen}
            onChoose={setChosenId}
            waiting={item.booking?.status === 'waitlisted'}
          />
          <RefundPolicy club={club} />
        </>
      )}
    </Screen>
  );
}

export function Checkout({ navigation, route }) {
  const query = useCheckout(purchaseOf(route.params));
  return (
    <Loaded query={[query, useClubDetails()]}>
      {(item, club) => (
        <CheckoutPage
          key={item.itemId + item.personRef}
          navigation={navigation}
          item={item}
          club={club}
          query={query}
        />
      )}
    </Loaded>
  );
}
