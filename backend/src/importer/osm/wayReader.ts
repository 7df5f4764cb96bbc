import { FORD, isFord, obstacleOf } from '@licol/domain/paths/obstacles';
import type { Obstacle, Tags, WaymarkedRoute } from '@licol/domain/paths/way';
import { isListedPath, wayFactsOf, waymarkedRouteOf } from '@licol/domain/paths/wayFacts';
import type { Way } from '../../models/ways';
import type { Shape } from '../../utils/shapes';
import type { RouteRelation } from './extract';

/** Gives each way what its nodes and its relations say of it. */
export function createWayReader(relations: RouteRelation[]) {
  const routesOfWay = new Map<number, WaymarkedRoute[]>();
  for (const { tags, wayIds } of relations) {
    const alone = [waymarkedRouteOf(tags)];
    for (const id of new Set(wayIds)) routesOfWay.set(id, routesOfWay.get(id)?.concat(alone) ?? alone);
  }
  const obstaclesByX = new Map<number, { y: number; obstacle: Obstacle }[]>();

  function obstaclesOn(line: Shape, tags: Tags) {
    const obstacles = [];
    for (let vertex = 0; vertex * 2 < line.length; vertex++) {
      const node = obstaclesByX.get(line[vertex * 2]!)?.find(({ y }) => y === line[vertex * 2 + 1]);
      if (node) obstacles.push({ ...node.obstacle, vertex });
    }
    if (isFord(tags) && !obstacles.some(({ kind }) => kind === 'ford')) {
      obstacles.push({ ...FORD, vertex: Math.floor(line.length / 4) });
    }
    return obstacles.sort((a, b) => a.vertex - b.vertex);
  }

  return {
    noteNode(tags: Tags, point: Shape) {
      const obstacle = obstacleOf(tags);
      if (obstacle)
        obstaclesByX.set(point[0]!, [...(obstaclesByX.get(point[0]!) ?? []), { y: point[1]!, obstacle }]);
    },
    read(id: number, tags: Tags, line: Shape): Way | null {
      const facts = wayFactsOf(tags, routesOfWay.get(id));
      return (
        facts && {
          id,
          isPath: isListedPath(tags, facts.kind),
          facts,
          line,
          obstacles: obstaclesOn(line, tags),
        }
      );
    },
  };
}
