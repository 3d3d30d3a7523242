import { ACCEPTANCE_CHECKS } from '../support/acceptanceChecks';
import { user, wait } from './support/user';

const ONE_FRAME_MS = 20;

// The editor's preview and closed tiers follow one frame after an edit.
async function sees(id, text) {
  await wait(ONE_FRAME_MS);
  user.sees(id, text);
}

test.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_name, check) => check({ ...user, sees }));
