import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { MapFileUrls } from '../../features/map';
import { glyphAssetsByFont, tilesAsset } from './mapAssets';

/** In a release build, `downloadAsync` reads the app's own package and makes no request. */
async function getAssetFile(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri);
}

/**
 * Returns `file://` URLs of the bundled tiles and glyphs. MapLibre cannot read them from Android's
 * package: those reads ignore the byte ranges that PMTiles needs, and the build renames assets, so
 * that no URL template matches the glyphs.
 */
export async function prepareMapFiles(): Promise<MapFileUrls> {
  const glyphUriPrefix = Paths.join(Paths.cache, 'map-glyphs');

  for (const [font, assetId] of Object.entries(glyphAssetsByFont)) {
    const glyphFile = await getAssetFile(assetId);
    await glyphFile.copy(new File(`${glyphUriPrefix}-${font}-0-255.pbf`), { overwrite: true });
  }
  const tilesFile = await getAssetFile(tilesAsset);

  return {
    tilesUrl: `pmtiles://${tilesFile.uri}`,
    glyphsUrl: `${glyphUriPrefix}-{fontstack}-{range}.pbf`,
  };
}
