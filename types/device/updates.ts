export interface Updates {
  /** Looks for a new version and downloads it. True when one is ready; false when there is none or updates are off. */
  download(): Promise<boolean>;
  restart(): Promise<void>;
}
