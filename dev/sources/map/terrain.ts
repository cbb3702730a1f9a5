/** The public Terrain Tiles, drawn from the sample world's ground. */
import { toDegrees } from '../../../core/geo';
import { TILE_PX } from '../../../core/sources/terrain';
import { groundMeters } from '../../world/heights';
import { reply, type Answer } from '../reply';
import { terrariumTile, tileIn } from './terrariumTile';

export const answerTerrain: Answer = ({ url }) => {
  const { zoom, x, y } = tileIn(url.pathname);
  /** From -½ to ½ across the world. */
  const share = (tile: number, pixel: number) => (tile + (pixel + 0.5) / TILE_PX) / 2 ** zoom - 0.5;
  const latOf = (row: number) => toDegrees(Math.atan(Math.sinh(-2 * Math.PI * share(y, row))));
  return reply(
    terrariumTile((col, row) => groundMeters({ lat: latOf(row), lon: 360 * share(x, col) })),
  );
};
