import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Router } from 'express';
import { readMapLayers } from './layers';
import { smoothRing } from './smoothing';

/** The data has no detail beyond this zoom, so the map magnifies these tiles. */
const MAX_ZOOM = 9;
const MIN_SMOOTHING_ZOOM = 7;
const TILE_OPTIONS = {
  maxZoom: MAX_ZOOM,
  indexMaxZoom: 0,
  extent: 8192,
  buffer: 512,
  tolerance: 8,
};
const POLYGON_TYPE = 3;

async function createTileIndexes() {
  return Object.entries(await readMapLayers()).map(([name, data]) => ({
    name,
    index: new GeoJSONVT(data, TILE_OPTIONS),
  }));
}

/** Cuts that stay within the tile's buffer leave no seam between tiles. */
function smoothPolygon(feature: GeoJSONVTFeature): GeoJSONVTFeature {
  if (feature.type !== POLYGON_TYPE) return feature;
  const maxCut = TILE_OPTIONS.buffer / 4;
  return { ...feature, geometry: feature.geometry.map((ring) => smoothRing(ring, maxCut)) };
}

/** Vector tiles for the browser's map. The data is loaded by the first request for a tile. */
export function createMapRouter(): Router {
  const router = Router();
  let tileIndexes: ReturnType<typeof createTileIndexes> | undefined;

  router.get('/tiles/:z/:x/:y', async ({ params: { z, x, y } }, response) => {
    tileIndexes ??= createTileIndexes();
    const layers = (await tileIndexes).map(({ name, index }) => {
      const features = index.getTile(z, x, y)?.features ?? [];
      return [
        name,
        { features: Number(z) >= MIN_SMOOTHING_ZOOM ? features.map(smoothPolygon) : features },
      ] as const;
    });
    const tile = fromGeojsonVt(Object.fromEntries(layers), {
      version: 2,
      extent: TILE_OPTIONS.extent,
    });
    response
      .type('application/x-protobuf')
      .set('Cache-Control', 'max-age=3600')
      .send(Buffer.from(tile));
  });
  return router;
}
