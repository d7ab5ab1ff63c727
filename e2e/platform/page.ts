// The entry of a page that holds only the browser's adapters.
import { platform } from '../../src/platform';
import { watchDrops } from '../../src/platform/dropped-files';
import { platformContract } from '../../testing/platform-contract';

Object.assign(window, { platform, platformContract, watchDrops });
