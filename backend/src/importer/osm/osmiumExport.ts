import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { osmiumLines } from './osmium';
import { parseFeature } from './osmiumOutput';

export interface Export {
  /** Sorted, with one copy of each object. */
  file: string;
  /** Set when the nodes' positions must wait on disk. */
  nodesFolder?: string;
}

/** An extract's features of some geometry types, in batches. Once they are read, `skipped` counts the broken ones. */
export function exportedFeatures({ file, nodesFolder }: Export, ...types: string[]) {
  const parameters = [
    ...['export', file, '--output-format', 'pg', '--verbose', '--geometry-types', types.join()],
    ...['--config', fileURLToPath(new URL('osmiumExport.json', import.meta.url))],
    ...[
      '--index-type',
      nodesFolder ? `sparse_file_array,${path.join(nodesFolder, types.join('-'))}` : 'sparse_mem_array',
    ],
  ];
  let skipped = 0;
  const countErrors = (log: string) => (skipped = Number(/Encountered (\d+) errors/.exec(log)?.[1] ?? 0));
  return {
    skipped: () => skipped,
    async *[Symbol.asyncIterator]() {
      for await (const lines of osmiumLines(parameters, 'latin1', countErrors)) yield lines.map(parseFeature);
    },
  };
}
