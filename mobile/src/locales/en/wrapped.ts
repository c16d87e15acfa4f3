export const wrapped = {};
