import { matchesName } from './names';

const USERS = [
  { displayName: 'Nguyễn Đức Minh', searchName: 'nguyen duc minh' },
  { displayName: 'Mateo Garcia', searchName: 'mateo garcia' },
  { displayName: '박지호', searchName: 'bagjiho' },
];

test.each([
  ['duc nguyen', ['Nguyễn Đức Minh']],
  ['ĐỨC', ['Nguyễn Đức Minh']],
  ['garcía ', ['Mateo Garcia']],
  ['지호', ['박지호']],
  ['.*', []],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  const matches = USERS.filter((user) => matchesName(user, searchText));

  expect(matches.map((user) => user.displayName)).toEqual(expectedNames);
});
