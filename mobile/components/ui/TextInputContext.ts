import { createContext, type ComponentType } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A phone's bottom sheet supplies its own input, so that it can rise with the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);
