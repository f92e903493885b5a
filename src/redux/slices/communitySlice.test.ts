import { buildCombination } from '../../testing/builders';
import {
  communitySlice,
  entriesReceived,
  selectCommunityCache,
} from './communitySlice';

test('opened catalogue records take no room in the offline cache', () => {
  const entries = (['community', 'catalogue'] as const).map(source => ({
    combination: buildCombination({ source }),
    schemes: [],
    photos: [],
  }));

  const community = communitySlice.reducer(undefined, entriesReceived(entries));

  expect(selectCommunityCache({ community }).entries).toMatchObject([
    { combination: { source: 'community' } },
  ]);
});
