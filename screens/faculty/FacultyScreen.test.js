import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl, searchFor } from '../../test/launchApp';

const path = 'faculty';

function getSpeakerNames() {
  return screen.queryAllByText(/^(Dr|Prof\.) /).map((name) => name.props.children);
}

test('sorts speakers by name without honorifics', async () => {
  await launchApp({ path });

  expect(getSpeakerNames()).toEqual(['Dr Inès Moreau', 'Prof. Karim Saleh', 'Dr Lucía Díaz']);
});

test('search waits 200 ms', async () => {
  await launchApp({ path });

  fireEvent.changeText(screen.getByLabelText('Search faculty'), 'diaz');
  await advanceTime(199);
  expect(getSpeakerNames()).toHaveLength(3);
  await advanceTime(1);

  expect(getSpeakerNames()).toEqual(['Dr Lucía Díaz']);
});

test.each([
  ['country', 'france', 'Dr Inès Moreau'],
  ['affiliation', 'cair', 'Prof. Karim Saleh'],
])('finds a speaker by %s', async (_, query, expectedName) => {
  await launchApp({ path });

  await searchFor(query);

  expect(getSpeakerNames()).toEqual([expectedName]);
});

test('the National segment hides international speakers', async () => {
  await launchApp({ path });

  await pressControl('radio', 'National');

  expect(getSpeakerNames()).toEqual(['Prof. Karim Saleh']);
});

test('says when nobody matches', async () => {
  await launchApp({ path });

  await searchFor('zz');

  expect(screen.getByText("No speakers match 'zz'")).toBeOnTheScreen();
});

test("a speaker's screen lists their sessions in time order", async () => {
  await launchApp({ path: 'speakers/saleh' });

  const times = screen.getAllByText(/^Fri /).map((time) => time.props.children);
  expect(times).toEqual(['Fri 09:00–09:45', 'Fri 10:30–11:30']);
});

test("a speaker's screen hides a missing affiliation", async () => {
  await launchApp({ path: 'speakers/moreau' });

  expect(screen.getByText('France')).toBeOnTheScreen();
  expect(screen.queryByText('Affiliation')).not.toBeOnTheScreen();
});

test('a link to a removed speaker says so', async () => {
  await launchApp({ path: 'speakers/removed' });

  expect(screen.getByText('This speaker is not in the programme')).toBeOnTheScreen();
});
