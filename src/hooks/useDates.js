import { createContext, useContext } from 'react';

export const DateFormatsContext = createContext(null);

export const useDates = () => useContext(DateFormatsContext);
