import type { FakeRoutes, World } from '../world';

export function chasingRoutes(_world: World): FakeRoutes {
  return {};
}
