import { Dependant } from './Dependant';
import { Dependants } from './Dependants';

export default [
  {
    name: 'Dependants',
    place: 'account',
    path: 'account/dependants',
    title: 'Dependants',
    component: Dependants,
    icon: 'human-male-child',
    row: { group: 'family', says: 'Your children, and the clubs they are in' },
  },
  {
    name: 'Dependant',
    place: 'account',
    path: 'account/dependants/:dependantId',
    title: 'Dependant',
    component: Dependant,
  },
];
