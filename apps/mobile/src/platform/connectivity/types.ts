/** Tells whether the device has any network, now and at each change. Whether our server answers shows in its calls. */
export type WatchNetwork = (listener: (connected: boolean) => void) => () => void;
