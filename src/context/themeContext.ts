import {createContext, useContext} from 'react';
import {THEMES} from '../utils/theme';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);
