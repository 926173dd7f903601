import {createContext} from 'react';

/** The `services` object that the entry point hands to App. */
export const ServicesContext = createContext(null);
