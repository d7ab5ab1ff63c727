import { startEchoServer } from '../../../testing/echo-server';
import { platformContract } from '../../../testing/platform-contract';
import { platform } from '..';

let server;
beforeAll(async () => (server = await startEchoServer()));
afterAll(() => server.close());

test.each(Object.entries(platformContract))('%s', (_name, check) => check(platform, server.origin));
