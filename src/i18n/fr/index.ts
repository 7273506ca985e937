import { common } from './common';
import { diagram } from './diagram';
import { favorites } from './favorites';
import { location } from './location';
import { map } from './map';
import { quiz } from './quiz';
import { route } from './route';
import { search } from './search';
import { settings } from './settings';
import { station } from './station';
import { tiles } from './tiles';

export const fr = {
  common,
  diagram,
  favorites,
  location,
  map,
  quiz,
  route,
  search,
  settings,
  station,
  tiles,
};
