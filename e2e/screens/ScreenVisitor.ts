/** Called once the screen or dialog with the given name is open. */
export type ScreenVisitor = (screenName: string) => Promise<void>;
