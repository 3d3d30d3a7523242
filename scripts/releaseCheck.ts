// Fails while any built-in table lacks two clinicians' reviews of its current content.
import { BUILT_INS, builtInsAwaitingReview } from '../src/services/builtIns';
import { checkCodeOf } from '../src/utils/protocol/checkCode';
import { reviewCountOf, REVIEWS_NEEDED } from '../src/utils/protocol/source';

for (const protocol of BUILT_INS) {
  const edition = `version ${protocol.publication?.tableVersion}, check code ${checkCodeOf(protocol)}`;
  console.log(
    `${protocol.id.padEnd(16)} ${edition}: ${reviewCountOf(protocol)} of ${REVIEWS_NEEDED} reviews`,
  );
}

if (builtInsAwaitingReview().length > 0) {
  console.error('\nNot ready to release. docs/nomograms.md says how clinicians record a check.');
  process.exitCode = 1;
}
