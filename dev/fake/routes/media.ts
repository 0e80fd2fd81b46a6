import type { FakeRoutes, World } from '../world';

export function mediaRoutes(_world: World): FakeRoutes {
  return {};
}
