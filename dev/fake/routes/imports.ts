import type { FakeRoutes, World } from '../world';

export function importRoutes(_world: World): FakeRoutes {
  return {};
}
