import { createContext } from 'react';

/** The whole window's safe area, for what is drawn above a screen and its bars. */
export const WindowInsetsContext = createContext({ top: 0, bottom: 0 });
