import { formatDay } from '#rules/dates.js';
import { Banner } from '../../components/Banner';
import { Chips } from '../../components/Chips';

/** Asks which comes first in the file's dates, by one of its own. */
export function DateQuestion({ question: { text, dayFirst, monthFirst }, answer, disabled, onAnswer }) {
  const options = [
    { value: 'dayFirst', label: formatDay(dayFirst) },
    { value: 'monthFirst', label: formatDay(monthFirst) },
  ];
  return (
    <Banner
      tone={answer ? 'info' : 'waiting'}
      icon="calendar-question"
      title={`Which day is ${text}?`}
      message="The other dates of birth will be read the same way."
    >
      <Chips wrap label={text} options={options} value={answer} disabled={disabled} onChange={onAnswer} />
    </Banner>
  );
}
