import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useHasPermission } from '@/hooks';
import { useListClientsQuery, type Client } from '@/services/api/generated/api';

import {
  buildSearchIndex,
  extractPhoneDigits,
  searchClients,
  type SearchIndex,
} from './client-search';
import { useClientDirectory } from './use-client-directory';

const minPhoneDigitCount = 9;

export function useSearchIndex(): SearchIndex {
  const clients = useClientDirectory().currentData;
  return useMemo(() => buildSearchIndex(clients ?? []), [clients]);
}

/**
 * Searches the cached directory. A member who sees only their own clients also finds any other by
 * a full phone number, which asks the server.
 */
export function useClientSearch(searchText: string): Client[] {
  const index = useSearchIndex();
  const hasAllClients = useHasPermission('calendar.all');
  const isFullPhone = extractPhoneDigits(searchText).length >= minPhoneDigitCount;
  const phoneMatches = useListClientsQuery(
    isFullPhone && !hasAllClients ? { search: searchText } : skipToken,
  ).currentData?.clients;

  return useMemo(
    () => (phoneMatches?.length ? phoneMatches : searchClients(index, searchText)),
    [index, searchText, phoneMatches],
  );
}
