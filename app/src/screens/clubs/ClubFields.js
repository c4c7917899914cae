import { CURRENCIES } from '#rules/currencies.js';
import { zoneCity } from '#rules/dates.js';
import { CLUB_KINDS } from '#rules/schemas/clubs.js';
import { TIME_ZONES } from '#rules/timeZones.js';
import { ChoiceField, SelectField } from '../../components/form/ChoiceField';
import { FormSection } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';

const KIND_ICONS = {
  sport: 'soccer',
  community: 'account-group',
  hall: 'home-city-outline',
  choir: 'music',
  other: 'shape-outline',
};

const KINDS = Object.entries(CLUB_KINDS).map(([value, label]) => ({ value, label, icon: KIND_ICONS[value] }));

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));

const zoneOption = (zone) => ({ value: zone, label: zoneCity(zone), says: zone.split('/')[0] });

/**
 * What a club says about itself when it starts, and can change later. `firstZone` heads the list of zones.
 * `children` go above the zone and the currency, which seldom change.
 */
export function ClubFields({ firstZone, currencyFixed, children }) {
  return (
    <>
      <FormSection title="The club">
        <TextField name="name" label="Club name" autoCapitalize="words" autoComplete="off" />
        <ChoiceField name="kind" label="Kind of club" options={KINDS} />
      </FormSection>
      {children}
      <FormSection title="Where it is">
        <SelectField
          name="timeZone"
          label="Time zone"
          hint="Everyone sees the club's sessions by these clocks."
          options={[...new Set([firstZone, ...TIME_ZONES])].map(zoneOption)}
        />
        <SelectField
          name="currency"
          label="Currency"
          hint={
            currencyFixed
              ? 'This is fixed, because the club has set a price.'
              : 'This is fixed once you set a price.'
          }
          options={CURRENCY_OPTIONS}
          disabled={currencyFixed}
        />
      </FormSection>
    </>
  );
}
