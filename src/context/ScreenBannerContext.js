import {createContext} from 'react';

/** An element that every Screen renders above its content. */
export const ScreenBannerContext = createContext(null);
