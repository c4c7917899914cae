import { localDay } from '#rules/dates.js';
import { dayRange } from '#rules/schemas/register.js';
import { rangesTo } from '../../components/DayRange';
import { useClub } from '../../context/ClubContext';
import { useNow } from '../../utils/useNow';

/** A DayRange's props, kept in the screen's address. */
export function useReportDays({ navigation, route }) {
  const today = localDay(useNow(), useClub().timeZone);
  const value = dayRange.safeParse(route.params).data ?? rangesTo(today)['4 weeks'];
  return { today, value, onChange: (days) => navigation.setParams(days) };
}
