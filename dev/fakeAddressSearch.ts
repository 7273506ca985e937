import {
  type AddressResult,
  type AddressSearch,
  NetworkError,
} from '@/services/geocoding/AddressSearch';
import { isStopWord, tokenizeText } from '@/services/search/tokenizeText';

export const FAKE_ADDRESS_SEARCH_MODES = ['normal', 'offline', 'slow', 'refuse'] as const;

export type FakeAddressSearchMode = (typeof FAKE_ADDRESS_SEARCH_MODES)[number];

export interface FakeAddressSearch extends AddressSearch {
  setMode(mode: FakeAddressSearchMode): void;
}

/** Longer than the app's 8 s timeout. */
const SLOW_RESPONSE_DELAY_MS = 10_000;

const ADDRESSES: AddressResult[] = [
  { label: '10 Rue de Rivoli 75004 Paris', lat: 48.8555, lon: 2.36041 },
  { label: '228 Rue de Rivoli 75001 Paris', lat: 48.8652, lon: 2.3281 },
  { label: '15 Rue du Louvre 75001 Paris', lat: 48.8635, lon: 2.342 },
  { label: '4 Place du Louvre 75001 Paris', lat: 48.8601, lon: 2.3411 },
  { label: '15 Rue Lepic 75018 Paris', lat: 48.8849, lon: 2.3337 },
  { label: '102 Quai de Jemmapes 75010 Paris', lat: 48.8735, lon: 2.3641 },
  { label: '109 Rue Oberkampf 75011 Paris', lat: 48.8658, lon: 2.3778 },
  { label: '172 Boulevard Saint-Germain 75006 Paris', lat: 48.8541, lon: 2.3326 },
  { label: '29 Rue Cler 75007 Paris', lat: 48.8574, lon: 2.3062 },
  { label: '12 Avenue des Gobelins 75005 Paris', lat: 48.8377, lon: 2.3509 },
  { label: '55 Rue du Faubourg Saint-Honoré 75008 Paris', lat: 48.8706, lon: 2.3169 },
  { label: '101 Avenue des Champs Elysées 75008 Paris', lat: 48.8717, lon: 2.3005 },
  { label: 'Rue de Paris 93100 Montreuil', lat: 48.8558, lon: 2.4247 },
  { label: 'Rue de Paris 94220 Charenton-le-Pont', lat: 48.8238, lon: 2.4101 },
];

function findAddresses(query: string): AddressResult[] {
  const queryTokens = tokenizeText(query).filter((token) => !isStopWord(token.text));
  return ADDRESSES.filter((address) => {
    const labelTokens = tokenizeText(`${address.label} France`);
    return queryTokens.every(({ text, canonical }) =>
      labelTokens.some((token) => token.canonical === canonical || token.text.startsWith(text)),
    );
  });
}

/** An address search over a fixed list, with a mode for each way the real service can fail. */
export function createFakeAddressSearch(): FakeAddressSearch {
  let currentMode: FakeAddressSearchMode = 'normal';
  return {
    setMode(mode) {
      currentMode = mode;
    },
    async search(query) {
      if (currentMode === 'offline') throw new NetworkError('fake address search is offline');
      if (currentMode === 'refuse') throw new Error('fake address search returned HTTP 503');
      if (currentMode === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
      }
      return findAddresses(query);
    },
  };
}
