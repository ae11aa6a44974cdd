import { createContext } from 'react';
import type { View } from 'react-native';

/** Invalid fields call this with their view whenever it changes, which is once per rejected submit. */
export const ErrorScrollContext = createContext<((field: View) => void) | null>(null);
