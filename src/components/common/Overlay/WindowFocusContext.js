import {createContext} from 'react';

/** False inside an Overlay on Android until its window has input focus. */
export const WindowFocusContext = createContext(true);
