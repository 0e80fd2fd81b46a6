import { apiUser } from '../apiUser';
import { createFakeBackend } from '../fake/fakeBackend';
import { DEMO_LOGINS } from './logins';
import { seedDemo } from './seedDemo';

test('the fake has every route that the demo teams are entered through', async () => {
  const backend = createFakeBackend();
  await seedDemo(backend);
  const { accessToken } = await apiUser(backend).call('POST', '/auth/login', DEMO_LOGINS.player);
  const { items } = await apiUser(backend, accessToken).call('GET', '/teams');
  expect(items.map(team => team.name)).toEqual(['Thursday FC', 'Eastside Hoops']);
});
