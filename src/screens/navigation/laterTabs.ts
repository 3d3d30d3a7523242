export { OptionsStack, ProtocolsStack, ReferencesStack } from './laterStacks';
