import tiles from '../../../assets/map/basemap.pmtiles';
import extrabold from '../../../assets/map/glyphs/extrabold/0-255.pbf';
import italic from '../../../assets/map/glyphs/italic/0-255.pbf';
import semibold from '../../../assets/map/glyphs/semibold/0-255.pbf';

export const tilesAsset = tiles;

/** The keys are the `text-font` names of the map's layers. Each file holds code points 0–255. */
export const glyphAssetsByFont = { extrabold, italic, semibold };
