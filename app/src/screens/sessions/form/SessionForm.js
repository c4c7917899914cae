import { countWeekly, localDay } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { ROLE_NAMES } from '#rules/permissions.js';
import { useWatch } from 'react-hook-form';
import { Chips } from '../../../components/Chips';
import { ChoiceField, SelectField } from '../../../components/form/ChoiceField';
import { DateField, DateTimeField } from '../../../components/form/DateField';
import { FieldRow, FormScreen, FormSection } from '../../../components/form/FormScreen';
import { NumberField, ParagraphField, PriceField, TextField } from '../../../components/form/TextField';
import { Initials } from '../../../components/Initials';
import { Loaded } from '../../../components/Loaded';
import { useClub } from '../../../context/ClubContext';
import { useMembers } from '../../../services/members';
import { useCategories } from '../../../services/sessions';
import { counted } from '../../../utils/words';
import { PriceWarning } from '../../money/NoWayToPay';
import { useEndFollowsStart } from './useEndFollowsStart';
import { LABELS } from './values';

const KINDS = [
  { value: 'session', label: 'Session', icon: 'calendar-outline' },
  { value: 'event', label: 'Event', icon: 'star' },
];
const STAFF = { role: 'coach,committee', status: 'active', limit: LIMITS.page };
const NO_COACH = { value: null, label: 'No coach', icon: 'account-off-outline' };

const field = (name) => ({ name, label: LABELS[name] });

function UsedCategories({ form }) {
  const { data: categories = [] } = useCategories();
  const category = useWatch({ control: form.control, name: 'category' });
  if (categories.length === 0) return null;
  return (
    <Chips
      wrap
      label="Used before"
      options={categories.map(({ name }) => ({ value: name, label: name }))}
      value={category}
      onChange={(name) => form.setValue('category', name, { shouldDirty: true, shouldValidate: true })}
    />
  );
}

function RepeatField({ form, timeZone }) {
  const [kind, startsAt, until] = useWatch({
    control: form.control,
    name: ['kind', 'startsAt', 'repeatUntil'],
  });
  const count = startsAt && until && countWeekly(startsAt, until, timeZone);
  return (
    <DateField
      optional
      name="repeatUntil"
      label="Repeat weekly until"
      min={startsAt && localDay(startsAt, timeZone)}
      hint={count ? `This makes ${counted(count, kind)}.` : 'Leave it empty for a one-off.'}
    />
  );
}

function CoachField({ disabled }) {
  const optionFor = ({ personRef, name, role }) => ({
    value: personRef,
    label: name,
    says: ROLE_NAMES[role],
    left: <Initials round id={personRef} name={name} />,
  });
  return (
    <Loaded compact query={useMembers(STAFF)}>
      {(staff) => (
        <SelectField
          {...field('coachId')}
          options={[NO_COACH, ...staff.map(optionFor)]}
          disabled={disabled}
        />
      )}
    </Loaded>
  );
}

function effectOfMoving({ laterRepeats }) {
  const told = 'Everyone booked is told of a new time or venue.';
  return laterRepeats > 0 ? `${told} Other weeks stay as they are.` : told;
}

/** The one form that creates, copies and, given the `session`, edits. Only a new session can repeat. */
export function SessionForm({ form, session }) {
  const { can, timeZone, currency } = useClub();
  const termsFixed = !can.includes('session.setTerms');
  useEndFollowsStart(form);

  return (
    <FormScreen form={form}>
      <FormSection title="What">
        <ChoiceField {...field('kind')} options={KINDS} />
        <TextField {...field('title')} />
        <TextField {...field('category')} hint="Such as Training or Rehearsals. Members filter by it." />
        <UsedCategories form={form} />
      </FormSection>
      <FormSection title="When and where" hint={session && effectOfMoving(session)}>
        <FieldRow least={240}>
          <DateTimeField {...field('startsAt')} timeZone={timeZone} />
          <DateTimeField {...field('endsAt')} timeZone={timeZone} />
        </FieldRow>
        {!session && <RepeatField form={form} timeZone={timeZone} />}
        <TextField {...field('venue')} icon="map-marker-outline" />
      </FormSection>
      <FormSection
        title="Booking"
        hint={termsFixed && 'Only the committee can change the price or the coach.'}
      >
        <FieldRow>
          <NumberField {...field('capacity')} hint={`Up to ${LIMITS.capacity} people.`} />
          <PriceField {...field('price')} currency={currency} disabled={termsFixed} hint="0 makes it free." />
        </FieldRow>
        {!termsFixed && <PriceWarning form={form} />}
        <CoachField disabled={termsFixed} />
      </FormSection>
      <FormSection title="Anything else">
        <ParagraphField
          optional
          {...field('description')}
          hint="Such as what to bring, or how to find you."
        />
      </FormSection>
    </FormScreen>
  );
}
