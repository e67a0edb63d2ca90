import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import type { MapFileUrls } from '../../../src/features/map';
import { glyphAssetsByFont, tilesAsset } from '../../../src/platform/map/mapAssets';

// Bound before the preview adds its network faults, which cannot affect a phone's bundled files.
const fetchWithoutFaults = window.fetch.bind(window);

async function readAsset(assetId: number): Promise<Blob> {
  const response = await fetchWithoutFaults(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}`);
  return response.blob();
}

/** Serves the bundled files to maplibre-gl from memory, because Metro ignores byte ranges. */
export async function serveMapFiles(): Promise<MapFileUrls> {
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(new File([await readAsset(tilesAsset)], 'basemap'))));
  addProtocol('pmtiles', protocol.tile);

  for (const [font, assetId] of Object.entries(glyphAssetsByFont)) {
    const glyphs = await readAsset(assetId);
    addProtocol(`glyphs-${font}`, async () => ({ data: await glyphs.arrayBuffer() }));
  }
  return { tilesUrl: 'pmtiles://basemap', glyphsUrl: 'glyphs-{fontstack}://{range}' };
}
