// The three ways in which a protocol enters or leaves the device, each only when the user asks.
import { fail, succeed, type Attempt } from '../utils/attempt';
import { readProtocolFile, writeProtocolFiles } from '../utils/exchange/protocolFile';
import { reviewSheetHtml } from '../utils/exchange/reviewSheet';
import type { Protocol } from '../utils/protocol/schema';
import type { AppModel } from './createApp';

/** Gives the number of files that it took. */
export async function shareProtocols(
  { services }: AppModel,
  protocols: Protocol[],
): Promise<Attempt<number>> {
  try {
    const files = writeProtocolFiles(protocols);
    for (const file of files) await services.files.share(file);
    return succeed(files.length);
  } catch {
    return fail('The share sheet could not be opened. Try again.');
  }
}

/** Null if the user chose no file. */
export async function pickProtocols({ services }: AppModel): Promise<Attempt<Protocol[]> | null> {
  try {
    const picked = await services.files.pick();
    return picked?.ok ? readProtocolFile(picked.value) : picked;
  } catch {
    return fail('The file could not be read as text. Save a Tierline file to this device, then try again.');
  }
}

export async function printReviewSheet(
  { services, settings }: AppModel,
  protocol: Protocol,
): Promise<Attempt> {
  try {
    return succeed(
      await services.files.print(
        reviewSheetHtml(protocol, settings.getState().settings, services.clock.now()),
      ),
    );
  } catch {
    return fail('The print dialog could not be opened. Try again.');
  }
}
