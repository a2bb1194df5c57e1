import { buildMenteeSummary } from '@test/factories/classroom';

import { searchMentees } from './mentees';

const MENTEES = [
  buildMenteeSummary({ displayName: 'Nguyễn Đức Minh', searchName: 'nguyen duc minh' }),
  buildMenteeSummary({ displayName: 'Mateo Garcia', searchName: 'mateo garcia' }),
  buildMenteeSummary({ displayName: '박지호', searchName: 'bagjiho' }),
];

test.each([
  ['duc nguyen', ['Nguyễn Đức Minh']],
  ['ĐỨC', ['Nguyễn Đức Minh']],
  ['garcía ', ['Mateo Garcia']],
  ['지호', ['박지호']],
  ['.*', []],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  const names = searchMentees(MENTEES, searchText).map((mentee) => mentee.displayName);

  expect(names).toEqual(expectedNames);
});
