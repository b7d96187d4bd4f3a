import type { Client } from '@/services/api/generated/api';

import { buildSearchIndex, findLikelyDuplicates, searchClients } from './client-search';

function createClient(name: string, phone?: string): Client {
  return { id: name, name, phone, language: 'en', marketingOptIn: false, isBlocked: false };
}

const index = buildSearchIndex([
  createClient('Avinoam Ben-David', '+972549720111'),
  createClient('Noa Cohen', '+972502345678'),
  createClient('Zoë Bar'),
  createClient('בנימין ג׳רבי'),
]);

function searchNames(query: string) {
  return searchClients(index, query).map((client) => client.name);
}

test.each([
  ['OHE', 'Noa Cohen'],
  ['cohen noa', 'Noa Cohen'],
  ['ben david', 'Avinoam Ben-David'],
  ['zoe', 'Zoë Bar'],
  ['בן', 'בנימין ג׳רבי'],
  ["ג'רבי", 'בנימין ג׳רבי'],
  ['9720111', 'Avinoam Ben-David'],
])('%s finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  '050-2345678',
  '050 234',
  '5678',
  '00972502345678',
  '+972 (0)50 234 5678',
  '\u202d+972 50\u2011234\u20115678\u202c',
])('finds a phone spelled %s', (query) => {
  expect(searchNames(query)).toEqual(['Noa Cohen']);
});

test('lists a name that begins with the query first', () => {
  expect(searchNames('noa')).toEqual(['Noa Cohen', 'Avinoam Ben-David']);
});

test('returns every client for a blank query', () => {
  expect(searchClients(index, ' ')).toEqual(index.map((entry) => entry.client));
});

test.each([
  ['the same words in another order', 'cohen  Noa', '', ['Noa Cohen']],
  ['the same phone', 'Maya', '050-234-5678', ['Noa Cohen']],
  ['part of a name and of a phone', 'Noa', '050', []],
  ['an empty form', '', '', []],
])('lists the likely duplicates for %s', (_description, name, phone, expectedNames) => {
  expect(findLikelyDuplicates(index, { name, phone }).map((client) => client.name)).toEqual(
    expectedNames,
  );
});

test('does not list a client as their own duplicate', () => {
  expect(findLikelyDuplicates(index, index[1].client)).toEqual([]);
});
