import { createSavedStore } from '@/platform/storage';
import { CATEGORIES, type SetId } from './categories';
import { getDua, type Dua, type DuaId } from './content';

export const useFavouritesStore = createSavedStore<{ favourites: DuaId[] }>({
  name: 'dua-favourites',
  owner: 'device',
  initial: { favourites: [] },
});

export function toggleFavourite(duaId: DuaId): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: favourites.includes(duaId)
      ? favourites.filter((id) => id !== duaId)
      : [...favourites, duaId],
  }));
}

/** Returns the duas of a category, or the favourites in the order they were added. */
export function useSetDuas(setId: SetId): Dua[] {
  const favourites = useFavouritesStore((state) => state.favourites);
  return setId === 'favourites' ? favourites.map(getDua) : CATEGORIES[setId].duas;
}
