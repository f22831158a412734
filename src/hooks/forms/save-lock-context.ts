import { createContext } from "react";

/** Lets a field disable Save while its value is still being produced. `FormScreen` provides it. */
export const SaveLockContext = createContext<(isLocked: boolean) => void>(() => {});
