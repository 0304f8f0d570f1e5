/** A display that is `projecting` shows the second React root. One that is `mirroring` shows the tablet. */
export type DisplayStatus = 'disconnected' | 'mirroring' | 'projecting';

/** A projector or a television, connected by cable, AirPlay or Android's cast. */
export interface ExternalDisplay {
  /** Applies to the connected display and to later ones. The listeners then receive the status. */
  setProjectionEnabled(isEnabled: boolean): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: (status: DisplayStatus) => void): () => void;
}
