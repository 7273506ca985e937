import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { PlaceCategory } from './theme';

export const CATEGORY_ICONS: Record<PlaceCategory, IoniconsIconName> = {
  station: 'subway',
  address: 'location',
  monument: 'camera',
  museum: 'color-palette',
  park: 'leaf',
  district: 'cafe',
  worship: 'notifications',
  shopping: 'bag-handle',
  market: 'basket',
  venue: 'musical-notes',
  stadium: 'football',
  transport: 'train',
  airport: 'airplane',
  day_trip: 'trail-sign',
};
