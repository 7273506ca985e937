import { z } from 'zod';

import { parseHouseNumber } from '@/services/streets/houseNumber';
import type { StreetAddress } from '@/services/streets/locateAddress';
import { PARIS_POSTCODE } from '@/services/streets/parseStreetQuery';

import { openGzipSource, streamCsvRows } from '../common/readCsvFile';

export interface SourceAddress extends StreetAddress {
  streetName: string;
}

const rowSchema = z.object({
  numero: z.string().regex(/^\d{1,4}$/),
  rep: z.string().toLowerCase(),
  nom_voie: z.string().trim().normalize().min(1),
  code_postal: z.string().regex(PARIS_POSTCODE, 'expected a postcode of Paris'),
  lat: z.coerce.number().min(48.8).max(48.92),
  lon: z.coerce.number().min(2.2).max(2.48),
});

/** Administrative entries: "6P5 Rue Christine de Pisan", "Voie Cq/15". */
const STREET_CODE = /^\d|\/\d/;

/** Reads the gzipped Paris file of the Base Adresse Nationale. */
export async function readAddresses(filePath: string): Promise<SourceAddress[]> {
  const addresses: SourceAddress[] = [];
  await streamCsvRows(
    openGzipSource(filePath),
    rowSchema,
    ({ numero, rep, nom_voie: streetName, code_postal: postcode, lat, lon }) => {
      const houseNumber = parseHouseNumber(numero + rep);
      if (houseNumber === null)
        throw new Error(`rep must be bis, ter, quater or 0-3 letters, received "${rep}"`);
      addresses.push({ streetName, houseNumber, postcode, lat, lon });
    },
    { delimiter: ';', filter: (record) => !STREET_CODE.test(record.nom_voie) },
  );
  if (addresses.length === 0) throw new Error(`${filePath}: no address rows`);
  return addresses;
}
