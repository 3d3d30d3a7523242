import * as v from 'valibot';
import apttFlat from '../../assets/nomograms/aptt-flat.json';
import apttWeight from '../../assets/nomograms/aptt-weight.json';
import startAcs from '../../assets/nomograms/start-acs.json';
import xaAfibPostop from '../../assets/nomograms/xa-afib-postop.json';
import xaDvtPe from '../../assets/nomograms/xa-dvt-pe.json';
import xaHighBleed from '../../assets/nomograms/xa-high-bleed.json';
import xaUaNstemi from '../../assets/nomograms/xa-ua-nstemi.json';
import { FORMAT_VERSION, ProtocolSchema, type Protocol } from '../utils/protocol/schema';
import { reviewCountOf, REVIEWS_NEEDED } from '../utils/protocol/source';
import { validateProtocol } from '../utils/protocol/validate';

const BuiltInFile = v.strictObject({ formatVersion: v.literal(FORMAT_VERSION), protocol: ProtocolSchema });

function load(file: unknown): Protocol {
  const { protocol } = v.parse(BuiltInFile, file);
  const [issue] = validateProtocol(protocol);
  if (issue) throw new Error(`Built-in protocol ${protocol.id}, ${issue.field}: ${issue.message}`);
  return protocol;
}

export const BUILT_INS: readonly Protocol[] = [
  apttWeight,
  apttFlat,
  xaDvtPe,
  xaUaNstemi,
  xaAfibPostop,
  xaHighBleed,
  startAcs,
].map(load);

export function builtInsAwaitingReview(): Protocol[] {
  return BUILT_INS.filter((protocol) => reviewCountOf(protocol) < REVIEWS_NEEDED);
}
