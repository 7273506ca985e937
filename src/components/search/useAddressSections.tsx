import { useTranslation } from 'react-i18next';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import type { Place } from '@/models/place';
import { toAddressQuery } from '@/services/geocoding/toAddressQuery';
import { toAddressPlace } from '@/services/places/addressPlace';
import { matchesFilter, type SearchFilter } from '@/services/search/searchPlaces';
import { AddressStatus, NeedsConnectionLabel } from './AddressStatus';
import type { SearchRow, SearchSection } from './searchSections';

/** The online addresses for `query`, without those already listed among `recentPlaces`. */
export function useAddressSections(
  query: string,
  filter: SearchFilter,
  recentPlaces: Place[],
): SearchSection[] {
  const { t } = useTranslation(['search', 'common']);
  const addressQuery = matchesFilter('address', filter) ? toAddressQuery(query) : null;
  const search = useAddressSearch(addressQuery);
  const addresses = search.outcome?.status === 'found' ? search.outcome.addresses : [];
  const hasFailed = search.outcome !== null && search.outcome.status !== 'found';
  if (addressQuery === null && filter !== 'address') return [];

  function isNewRow({ place }: SearchRow): boolean {
    return recentPlaces.every((recentPlace) => recentPlace.addressText !== place.addressText);
  }

  const hasStatus = hasFailed || (search.isLoading && addresses.length === 0);
  return [
    {
      title: t('common:placeGroups.address'),
      titleTrailing: <NeedsConnectionLabel />,
      status: hasStatus && <AddressStatus {...search} />,
      rows: addresses
        .map((address) => ({ place: toAddressPlace(address.label, address) }))
        .filter(isNewRow),
    },
  ];
}
