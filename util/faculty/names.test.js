import { getInitials } from './names';

test.each([
  ['Prof. Karim Saleh', 'KS'],
  ['Prof. Dr. Łukasz Nowak', 'ŁN'],
  ['Dr.Salma Nour', 'SN'],
  ['Drew Profumo', 'DP'],
  ['Dr Alexandra van der Merwe', 'AM'],
  ['Dr Cher', 'C'],
  ['د. أحمد منصور', 'أ'],
])('the initials of "%s" are "%s"', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
