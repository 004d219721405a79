import {createContext, type RefObject} from 'react';

/** Passes the address typed on Sign in to the other signed-out screens without putting it in a URL. */
export const TypedEmailContext = createContext<RefObject<string>>({current: ''});
