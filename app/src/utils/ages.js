import { ageOn, formatDay, localDay } from '#rules/dates.js';

// A child who came from a club's spreadsheet may have no date of birth.

export const ageOf = ({ dateOfBirth }) => dateOfBirth && `Age ${ageOn(dateOfBirth, localDay(new Date()))}`;

export const ageAndBirthday = (child) =>
  child.dateOfBirth && `${ageOf(child)} · born ${formatDay(child.dateOfBirth)}`;
