const list = { route: 'Dependants', at: '/account/dependants' };

export default [
  { ...list, name: 'dependants', who: 'priya', shows: 'Age 8' },
  { ...list, name: 'no dependants', who: 'tom', shows: 'No dependants yet' },
  {
    ...list,
    name: 'new child with errors',
    who: 'tom',
    async steps({ press }) {
      await press('Add a child');
      await press('Save');
    },
    shows: "Enter the child's name",
  },
  {
    name: 'dependant',
    route: 'Dependant',
    who: 'priya',
    at: ({ children }) => `/account/dependants/${children.anaya.id}`,
    shows: 'Remove from my account',
  },
];
