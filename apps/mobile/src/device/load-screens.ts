// A phone build has every screen in one bundle.
export {};
