import { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
import type { InputParts } from './TextField';

/**
 * Never for a patient's values: gluestack keeps each component's first props until the app closes.
 * It types InputField's ref as its props, where it is the TextInput.
 */
export const GLUESTACK_INPUT = { Outline: Input, Entry: InputField } as unknown as InputParts;
