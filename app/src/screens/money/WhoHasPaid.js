import { LIMITS } from '#rules/limits.js';
import { paymentFilters } from '#rules/schemas/money.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Loaded } from '../../components/Loaded';
import { MemberSearchSheet } from '../../components/MemberSearchSheet';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMember } from '../../services/members';
import { useExportPayments, useTotals } from '../../services/payments';
import { useOnline } from '../../utils/online';
import { Filters } from './ledger/Filters';
import { Ledger } from './ledger/Ledger';
import { NonMembers } from './ledger/NonMembers';
import { RecordSheet } from './ledger/RecordSheet';
import { Totals } from './ledger/Totals';
import { OUTSTANDING } from './words';

const VIEWS = {
  all: 'All',
  unpaid: OUTSTANDING.unpaid.label,
  toRefund: OUTSTANDING.toRefund.label,
  nonMembers: 'No membership',
  paid: 'Paid',
  refunded: 'Refunded',
};

const inAddress = paymentFilters.omit({ show: true }).catch({});

function ExportButton({ filters }) {
  const exportPayments = useExportPayments();
  return (
    <Button
      small
      needsNetwork
      kind="header"
      icon="tray-arrow-down"
      label="Export"
      onPress={() => exportPayments(filters)}
    />
  );
}

/**
 * Its params are the filters of GET /payments, so that a session or a person can link to their own.
 * A `memberId` beside a `personRef` lets it name the person.
 */
export function WhoHasPaid({ navigation, route: { params } }) {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim() || undefined, 250);
  const [recording, setRecording] = useState(null);
  const filters = useMemo(() => ({ ...inAddress.parse(params), search }), [params, search]);
  const view = Object.hasOwn(VIEWS, params?.show) ? params.show : 'all';
  const show = view === 'all' ? undefined : view;
  // Offline, the figures of the last filter would stay for good under the new one.
  const options = useOnline() && { placeholderData: keepPreviousData };
  const totals = useTotals(filters, options);
  const member = useMember(params?.memberId, { enabled: Boolean(params?.memberId) }).data;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => show !== 'nonMembers' && <ExportButton filters={{ ...filters, show }} />,
    });
  }, [navigation, filters, show]);

  const views = Object.entries(VIEWS).map(([value, label]) => ({
    value,
    label,
    count: totals.data?.counts[value],
  }));
  const top = (
    <>
      <SearchField
        label="Search by name or reference"
        maxLength={LIMITS.name}
        value={typed}
        onChange={setTyped}
      />
      <Chips
        label="Show"
        options={views}
        value={view}
        onChange={(chosen) => navigation.setParams({ show: chosen })}
      />
    </>
  );
  const header = (
    <>
      <Filters filters={filters} personName={member?.name} onChange={navigation.setParams} />
      <Loaded compact query={totals}>
        {(figures) => <Totals totals={figures} show={show} />}
      </Loaded>
    </>
  );
  const recordFor = (person) => setRecording({ person });
  const stopRecording = () => setRecording(null);

  return (
    <Screen
      scroll={false}
      top={top}
      fab={
        view !== 'nonMembers' && {
          label: 'Record a payment',
          icon: 'cash-plus',
          onPress: () => recordFor(member ?? null),
        }
      }
    >
      {view === 'nonMembers' ? (
        <NonMembers search={search} options={options} onRecord={recordFor} />
      ) : (
        <Ledger filters={filters} show={show} options={options} header={header} />
      )}
      {recording?.person === null && (
        <MemberSearchSheet
          title="Who is the payment for?"
          added={new Set()}
          onPick={recordFor}
          onClose={stopRecording}
        />
      )}
      {recording?.person && <RecordSheet person={recording.person} onClose={stopRecording} />}
    </Screen>
  );
}
