import {createContext} from 'react';

/** The function that submits the enclosing form, for the return key of its last field. */
export const FormSubmitContext = createContext(undefined);
