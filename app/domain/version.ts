/** A test keeps this equal to the version in package.json and both native projects. */
export const APP_VERSION = '1.0.0';
