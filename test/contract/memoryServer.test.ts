import { startMemoryServer } from '../support/memoryServer';
import { createServerTest } from '../support/serverFixture';
import { defineOpsContract } from './opsContract';
import { defineSyncContract } from './syncContract';

const test = createServerTest(startMemoryServer);

defineOpsContract(test);
defineSyncContract(test);
