import { getRadio, getScreenText, readNamesInVisualOrder } from './support/appLocators.mjs';
import { expect, test } from './support/fixtures.mjs';

// The list is virtualised; this height renders every row.
test.use({ viewport: { width: 390, height: 6000 } });

function searchFaculty(page, query) {
  return page.getByRole('searchbox', { name: 'Search faculty' }).fill(query);
}

/** A speaker row's accessible name is "name, title, country". The order is not compared. */
async function expectListedSpeakers(page, expectedNames) {
  const readNames = async () => {
    const rowNames = await readNamesInVisualOrder(page.getByRole('button', { name: /, / }));
    return rowNames.map((rowName) => rowName.split(', ')[0]).sort();
  };
  await expect.poll(readNames).toEqual(expectedNames.toSorted());
}

test('acceptance check 5: "cair" lists matching speakers only, and International narrows them', async ({
  api,
  openApp,
  page,
}) => {
  const { speakers } = await api.getContent();
  const expectedNames = speakers
    .filter(({ fullName, affiliation, country }) =>
      /cair/i.test([fullName, affiliation, country].join()),
    )
    .map(({ fullName }) => fullName);
  await openApp('/faculty');

  await searchFaculty(page, 'cair');
  await expectListedSpeakers(page, expectedNames);

  await getRadio(page, 'International').click();
  await expectListedSpeakers(page, ['Dr Fiona Cairns', 'Prof. Matteo Ricci']);
});

for (const [query, expectedName] of [
  ['diaz', 'Dr Lucía Díaz'],
  ['lukasz', 'Dr Łukasz Nowak'],
  ['soren', 'Prof. Søren Madsen'],
  ['احمد', 'د. أحمد منصور'],
  ['TURKIYE', 'Dr Emre Yılmaz'],
]) {
  test(`"${query}" finds ${expectedName}`, async ({ openApp, page }) => {
    await openApp('/faculty');
    await searchFaculty(page, query);

    await expectListedSpeakers(page, [expectedName]);
  });
}

test('a search without matches repeats the query', async ({ openApp, page }) => {
  await openApp('/faculty');
  await searchFaculty(page, 'Atlantis');

  await expect(getScreenText(page, "No speakers match 'Atlantis'")).toBeVisible();
});
