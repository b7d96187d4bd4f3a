// Secure storage rejects the colon of the default prefix. The default timeout would replace
// stored state with the initial state after a slow read.
export const persistOptions = { keyPrefix: 'kavua.', timeout: 0 };
