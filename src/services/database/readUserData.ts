import type { RecentSearch, SavedPlace } from '@/models/place';
import type { QuizSession } from '@/models/quiz';
import type { Settings } from '@/models/settings';
import type { Trip } from '@/models/trip';
import { readLastTrip } from './lastTripTable';
import { readLatestQuizSession } from './quizSessionsTable';
import { readRecentSearches } from './recentSearchesTable';
import { readSavedPlaces } from './savedPlacesTable';
import { readSettings } from './settingsTable';
import type { SqlConnection } from './SqlConnection';

export interface UserData {
  settings: Settings;
  favorites: SavedPlace[];
  recentSearches: RecentSearch[];
  quizSession: QuizSession | null;
  lastTrip: Trip | null;
}

export async function readUserData(connection: SqlConnection): Promise<UserData> {
  return {
    settings: await readSettings(connection),
    favorites: await readSavedPlaces(connection),
    recentSearches: await readRecentSearches(connection),
    quizSession: await readLatestQuizSession(connection),
    lastTrip: await readLastTrip(connection),
  };
}
