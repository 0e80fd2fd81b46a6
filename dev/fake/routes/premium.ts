import type { FakeRoutes, World } from '../world';

export function premiumRoutes(_world: World): FakeRoutes {
  return {};
}
