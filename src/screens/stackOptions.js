/** Each screen draws its own header through `Screen`. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
