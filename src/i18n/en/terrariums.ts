export const terrariums = {} as const;
