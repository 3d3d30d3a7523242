import { ACCEPTANCE_CHECKS } from '../support/acceptanceChecks';
import { test } from './support/test';

for (const [name, check] of Object.entries(ACCEPTANCE_CHECKS)) test(name, ({ user }) => check(user));
