import { ACCEPTANCE_CHECKS } from '../support/acceptanceChecks';
import { user } from './support/user';

test.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_name, check) => check(user));
