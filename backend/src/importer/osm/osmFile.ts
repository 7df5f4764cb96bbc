import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROUTE_KINDS } from '@licol/domain/paths/wayFacts';
import { once } from 'es-toolkit/function';
import type { Queryable } from '../../config/db';
import type { Counts, Dataset } from '../../models/datasets';
import { osmium } from './osmium';
import { parseRelation } from './osmiumOutput';
import { readFeatures } from './readFeatures';

/** Files stripped of their dates carry 1970 instead. */
const FIRST_YEAR_OF_OSM = '2004';
/** Beyond this, their positions wait on disk, at 16 bytes each for each osmium. */
const MAX_NODES_IN_MEMORY = 4_000_000;
const USUAL_BYTES_FOR_A_NODE = 7;

interface FileInfo {
  header: { option: { osmosis_replication_timestamp?: string } };
  data: {
    objects_ordered: boolean;
    multiple_versions?: boolean;
    timestamp?: { last: string };
    count: { nodes: number; relations: number };
    minid: { nodes: number };
  };
}

/** Reads the whole file, and so fails on one that is cut within a block. */
async function survey(file: string, seemsLarge: boolean) {
  const routeFilter = `r/route=${[...ROUTE_KINDS.keys()].join(',')}`;
  const [info, relations] = await Promise.all([
    osmium('fileinfo', '--extended', '--json', '--no-crc', file),
    osmium('tags-filter', '--omit-referenced', '-f', 'opl,add_metadata=false', file, routeFilter),
  ]);
  const { header, data } = JSON.parse(info.join('')) as FileInfo;
  const date = header.option.osmosis_replication_timestamp ?? data.timestamp?.last ?? '';
  return {
    isTidy: data.objects_ordered && !data.multiple_versions,
    // On disk, osmium would write the nodes with negative ids over the others.
    nodesOnDisk: (seemsLarge || data.count.nodes > MAX_NODES_IN_MEMORY) && data.minid.nodes > 0,
    dataDate: date > FIRST_YEAR_OF_OSM ? date.slice(0, 10) : null,
    relationCount: data.count.relations,
    routes: [...new Set(relations)].map(parseRelation),
  };
}

/** Sorts the file, and keeps one copy of each object. */
async function tidy(file: string, scratch: string) {
  const [sorted, single] = [path.join(scratch, 'sorted.pbf'), path.join(scratch, 'single.pbf')];
  await osmium('sort', '--strategy', 'multipass', '--output', sorted, file);
  await osmium('time-filter', '--output', single, sorted);
  return single;
}

export async function loadOsmFile(
  transaction: Queryable,
  dataset: Dataset,
  file: string,
  onProgress?: (step: string) => void,
): Promise<Counts> {
  const seemsLarge = (await stat(file)).size > MAX_NODES_IN_MEMORY * USUAL_BYTES_FOR_A_NODE;
  const scratch = await mkdtemp(path.join(tmpdir(), 'licol-import-'));
  const removeScratch = once(() => rm(scratch, { recursive: true, maxRetries: 2 }));

  async function startReading(tidyFile: string, nodesOnDisk: boolean) {
    const nodesFolder = nodesOnDisk ? await mkdtemp(path.join(scratch, 'nodes-')) : undefined;
    // Once its scratch files have lost their names, a killed import leaves nothing on the disk.
    return readFeatures({ file: tidyFile, nodesFolder }, removeScratch);
  }

  // Reading starts on a guess, which is nearly always right, while the file is surveyed and the rest of the importer loads.
  let reader = await startReading(file, seemsLarge);
  try {
    const [surveyed, { loadExtract }] = await Promise.all([
      survey(file, seemsLarge),
      import('./loadExtract'),
    ]);
    const { isTidy, nodesOnDisk, dataDate, relationCount, routes } = surveyed;
    if (!isTidy || nodesOnDisk !== seemsLarge) {
      await reader.close();
      reader = await startReading(isTidy ? file : await tidy(file, scratch), nodesOnDisk);
    }
    const counts = await loadExtract(transaction, dataset, { dataDate, routes, ...reader }, onProgress);
    return {
      ...counts,
      relations: relationCount,
      'skipped for missing nodes or broken outlines': reader.skipped(),
    };
  } finally {
    await Promise.all([reader.close(), removeScratch()]);
  }
}
