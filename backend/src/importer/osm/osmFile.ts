import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROUTE_KINDS } from '@licol/domain/paths/wayFacts';
import { once } from 'es-toolkit';
import type { Queryable } from '../../config/db';
import type { Counts, Dataset } from '../../models/datasets';
import { loadExtract } from './loadExtract';
import { osmium, osmiumLines } from './osmium';
import { parseRelation } from './osmiumOutput';
import { readFeatures } from './readFeatures';

/** Files stripped of their dates carry 1970 instead. */
const FIRST_YEAR_OF_OSM = '2004';
/** Beyond this, their positions wait on disk, at 16 bytes each. */
const MAX_NODES_IN_MEMORY = 8_000_000;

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
async function survey(file: string) {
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
    nodesOnDisk: data.count.nodes > MAX_NODES_IN_MEMORY && data.minid.nodes > 0,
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
  const { isTidy, nodesOnDisk, dataDate, relationCount, routes } = await survey(file);
  const scratch = await mkdtemp(path.join(tmpdir(), 'licol-import-'));
  const removeScratch = once(() => rm(scratch, { recursive: true }));
  let skipped = 0;

  async function* exported() {
    const options = [
      ...['--output-format', 'pg', '--verbose'],
      ...['--config', path.join(import.meta.dirname, 'osmiumExport.json')],
      ...[
        '--index-type',
        nodesOnDisk ? `sparse_file_array,${path.join(scratch, 'nodes')}` : 'sparse_mem_array',
      ],
    ];
    const countErrors = (log: string) => (skipped = Number(/Encountered (\d+) errors/.exec(log)?.[1] ?? 0));
    const input = isTidy ? file : await tidy(file, scratch);
    for await (const lines of osmiumLines(['export', ...options, input], 'latin1', countErrors)) {
      // osmium now holds its files open. Without their names, a killed import leaves nothing on the disk.
      await removeScratch();
      yield lines;
    }
  }

  try {
    const counts = await loadExtract(
      transaction,
      dataset,
      { dataDate, routes, features: readFeatures(exported()) },
      onProgress,
    );
    return { ...counts, relations: relationCount, 'skipped for missing nodes or broken outlines': skipped };
  } finally {
    await removeScratch();
  }
}
