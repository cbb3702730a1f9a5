/** The discussion of the office that forecasts for a place. */
import { withPointMeta } from '../forecast/resources';
import { placeKey, type PlacePoint } from '../places/place';
import { fetchDiscussion, type Discussion } from '../sources/nws/discussion';
import type { Resource } from '../storage/cache';

const DISCUSSION_TTL_MIN = 60;

export const discussionResource = (place: PlacePoint): Resource<Discussion> => ({
  key: `discussion/${placeKey(place)}`,
  ttlMin: DISCUSSION_TTL_MIN,
  load: (context) =>
    withPointMeta(context, place, ({ office }) => fetchDiscussion(context, office)),
});
