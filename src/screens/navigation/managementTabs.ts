export { OptionsStack, ProtocolsStack } from './managementStacks';
