export const KEY_PREFIX = 'tierline:';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const PROTOCOL_KEY_PREFIX = `${KEY_PREFIX}protocol:`;

export function protocolKey(id: string): string {
  return PROTOCOL_KEY_PREFIX + id;
}
