import { useTranslation } from 'react-i18next';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import { useStreetSearch } from '@/hooks/useStreetSearch';
import { joinDetails } from '@/i18n/format';
import type { Place } from '@/models/place';
import type { AddressResult } from '@/services/geocoding/AddressSearch';
import { toAddressQuery } from '@/services/geocoding/toAddressQuery';
import { splitAddress, toAddressPlace } from '@/services/places/addressPlace';
import { matchesFilter, type SearchFilter } from '@/services/search/searchPlaces';
import type { StreetResult } from '@/services/streets/searchStreets';
import { AddressStatus, NeedsConnectionLabel } from './AddressStatus';
import type { SearchRow, SearchSection } from './searchSections';

function toAddressRow(address: AddressResult): SearchRow {
  return { place: toAddressPlace(address.label, address) };
}

/**
 * The online addresses for `query` or, when the service is out of reach, its status and the
 * offline streets. Omits the addresses in `recentPlaces`, which the list already shows.
 */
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
  const streets = useStreetSearch(hasFailed ? addressQuery : null);
  if (addressQuery === null && filter !== 'address') return [];

  function isUnlisted({ label }: AddressResult): boolean {
    return recentPlaces.every((place) => place.addressText !== label);
  }

  function toStreetRow(street: StreetResult): SearchRow {
    if (street.unknownHouseNumber === null) return toAddressRow(street);
    const note = t('addresses.nearestNumber', { number: street.unknownHouseNumber });
    return {
      ...toAddressRow(street),
      subtitle: joinDetails([splitAddress(street.label).town, note]),
    };
  }

  const hasStatus = hasFailed || (search.isLoading && addresses.length === 0);
  return [
    {
      title: t('common:placeGroups.address'),
      titleTrailing: <NeedsConnectionLabel />,
      status: hasStatus && <AddressStatus {...search} />,
      rows: addresses.filter(isUnlisted).map(toAddressRow),
    },
    { title: t('sections.streets'), rows: streets.filter(isUnlisted).map(toStreetRow) },
  ];
}
