import { TypeOverrides, types } from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = types.builtins;
const ARRAY_OF = { text: 1009, [DATE]: 1182, [INT8]: 1016, [NUMERIC]: 1231, [TIMESTAMPTZ]: 1185 };

/** Every connection starts with this, so that the parsers below meet one spelling of each value. */
export const VALUE_SETTINGS = "set time zone 'UTC'; set datestyle = 'ISO, YMD'";

// '2027-01-07 18:00:00.5+00' becomes '2027-01-07T18:00:00.500Z'. Going through Date costs ten times more.
function toIsoTimestamp(text, utcSuffix) {
  if (text[4] !== '-' || !text.endsWith(utcSuffix)) return text;
  const milliseconds = text.slice(20, -utcSuffix.length).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const parseTimestamp = (text) => toIsoTimestamp(text, '+00');

/** Converts a timestamp in PostgreSQL's JSON, such as '2027-01-07T18:00:00.5+00:00', to the same format. */
export const parseJsonTimestamp = (text) => toIsoTimestamp(text, '+00:00');

const textArray = types.getTypeParser(ARRAY_OF.text);

export const valueParsers = new TypeOverrides();

for (const [type, parse] of [
  [TIMESTAMPTZ, parseTimestamp],
  [DATE, String],
  [INT8, Number],
  [NUMERIC, Number],
]) {
  valueParsers.setTypeParser(type, parse);
  valueParsers.setTypeParser(ARRAY_OF[type], (text) =>
    textArray(text).map((item) => (item === null ? null : parse(item))),
  );
}
