import { test } from '../support/serverFixture';
import { defineOpsContract } from './opsContract';
import { defineSyncContract } from './syncContract';

defineOpsContract(test);
defineSyncContract(test);
