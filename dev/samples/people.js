import { addMonths } from '#rules/dates.js';
import { addDependant, signUp } from '../../test/support/people.js';
import { addressOf, PASSWORD } from '../logins.js';

/** Each adult, with their children's names and ages. */
const FAMILIES = {
  'Sam Okafor': { 'Zara Okafor': 9 },
  'Priya Nair': { 'Anaya Nair': 8, 'Rohan Nair': 11 },
  'Dan Whitlock': {},
  'Margaret Ellery': {},
  'Tom Bradshaw': {},
  'Nina Kowalska': {},
  'Graham Pettifer': {},
  'Leah Brennan': { 'Finn Brennan': 11 },
  "Siobhán O'Connor": { "Niamh O'Connor": 8, "Cian O'Connor": 11 },
  'Marcus Adeyemi': { 'Tobi Adeyemi': 9, 'Femi Adeyemi': 11 },
  'Helen Zhao': { 'Lily Zhao': 9 },
  'Yusuf Demir': { 'Emre Demir': 8, 'Elif Demir': 11 },
  'Rachel Goldberg': { 'Noah Goldberg': 9 },
  'Owen Pritchard': { 'Carys Pritchard': 11 },
  'Alexandra Featherstonehaugh-Montgomery': { 'Bartholomew Featherstonehaugh-Montgomery': 9 },
  'Joyce Campbell': {},
  'Arthur Penhale': {},
  'Zoë Lindqvist': {},
  'Imran Malik': {},
  'Beatrice Holloway': {},
};

const keyOf = (name) => name.split(' ')[0].normalize('NFD').replace(/\W/g, '').toLowerCase();

/** Gives `people` and `children`, each by first name: `people.sam`, `children.anaya`. */
export default async function addPeople({ server }) {
  const today = server.clock().toISOString().slice(0, 10);
  const people = {};
  const children = {};

  async function addFamily([name, ages], index) {
    const adult = await signUp(server, { name, email: addressOf(keyOf(name)), password: PASSWORD });
    people[keyOf(name)] = adult;
    for (const [childName, age] of Object.entries(ages)) {
      const dateOfBirth = addMonths(`${today.slice(0, 8)}${10 + index}`, -12 * age - 1 - (index % 10));
      const child = await addDependant(adult, { name: childName, dateOfBirth });
      children[keyOf(childName)] = { ...child, guardian: adult };
    }
  }

  await Promise.all(Object.entries(FAMILIES).map(addFamily));
  return { people, children };
}
