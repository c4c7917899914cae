import { LIMITS } from '#rules/limits.js';
import { paymentFilters } from '#rules/schemas/money.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { layout } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { MemberSearchSheet } from '../../components/MemberSearchSheet';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useExportPayments, useTotals } from '../../services/payments';
import { useOnline } from '../../utils/online';
import { DatesFilter } from './ledger/DatesFilter';
import { ItemFilter } from './ledger/ItemFilter';
import { Ledger } from './ledger/Ledger';
import { NonMembers } from './ledger/NonMembers';
import { RecordSheet } from './ledger/RecordSheet';
import { Totals } from './ledger/Totals';

const VIEWS = {
  all: 'All',
  unpaid: 'Unpaid',
  toRefund: 'To refund',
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

function Filters({ filters, onChange }) {
  return (
    <View style={layout.wrap}>
      <ItemFilter {...filters} onChange={onChange} />
      <DatesFilter {...filters} onChange={onChange} />
      {filters.personRef ? (
        <Button
          small
          icon="close"
          label="One person"
          spokenLabel="One person: show everyone"
          onPress={() => onChange({ personRef: undefined })}
        />
      ) : null}
    </View>
  );
}

/** Its params are the filters of GET /payments, so that a session or a person can link to their own. */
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
      <Filters filters={filters} onChange={navigation.setParams} />
      <Loaded compact query={totals}>
        {(figures) => <Totals totals={figures} />}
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
          onPress: () => recordFor(null),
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
