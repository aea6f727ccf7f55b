import * as fc from 'fast-check';

import { createSearch } from './search';

const findNames = (names, query) => createSearch(names, (name) => [name, undefined])(query);

test.each([
  ['diaz', 'Díaz'],
  ['DÍAZ', 'Diaz'],
  ['lukasz', 'Łukasz'],
  ['soren', 'Søren'],
  ['weiss', 'Weiß'],
  ['ilkay', 'İlkay'],
  ['yilmaz', 'Yılmaz'],
  ["o'connell", 'O’Connell'],
  ['احمد', 'أحمد'],
  ['فاطمه', 'فاطمة'],
  ['مصطفي', 'مصطفى'],
  ['محمد', 'مُحـمَّد'],
  ['saleh karim', 'Karim Saleh'],
])('"%s" finds "%s"', (query, name) => {
  expect(findNames([name, 'Nobody'], query)).toEqual([name]);
});

test('a query is text, not a pattern', () => {
  expect(findNames(['Karim'], '.*')).toEqual([]);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(findNames([name], name)).toEqual([name]);
    }),
    { seed: 1 },
  );
});
