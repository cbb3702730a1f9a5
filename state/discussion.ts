import { discussionResource } from '../core/discussion/resource';
import type { Place } from '../core/places/place';
import { useResource } from './resource';

/** The latest discussion from the office that forecasts for a place. */
export const useDiscussion = (place: Place) => useResource(discussionResource(place));
