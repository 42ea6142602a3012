import { createContext, useContext, useState } from 'react';

const SayContext = createContext(null);
const MessageContext = createContext(null);

/** Returns a function that shows a short message at the foot of the screen. */
export const useSay = () => useContext(SayContext);

export const useMessage = () => useContext(MessageContext);

export function MessageProvider({ children }) {
    const [message, say] = useState(null);
    return (
        <SayContext value={say}>
            <MessageContext value={message}>{children}</MessageContext>
        </SayContext>
    );
}
