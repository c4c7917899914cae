import { ImportPeople } from './ImportPeople';

export default [
  {
    name: 'ImportPeople',
    place: 'club',
    path: 'import',
    title: 'Import people',
    component: ImportPeople,
    needs: 'member.manage',
    icon: 'table-account',
    tile: { group: 'people', says: 'From a spreadsheet, or export to one' },
  },
];
