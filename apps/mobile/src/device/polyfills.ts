import { getRandomValues } from 'expo-crypto';

// uuid needs this global, and Hermes has none.
globalThis.crypto ??= { getRandomValues } as Crypto;
