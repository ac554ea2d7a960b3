/** Runs an `import()`. A phone has all of its code in one bundle, so there it can't fail for want of signal. */
export const loadCode = <T>(importCode: () => Promise<T>): Promise<T> => importCode();
